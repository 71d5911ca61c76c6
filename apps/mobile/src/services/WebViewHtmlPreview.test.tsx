import { render, screen } from '@testing-library/react-native';

import { WebViewHtmlPreview } from './WebViewHtmlPreview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

async function renderWebViewProps() {
  await render(<WebViewHtmlPreview html="<p>" accessibilityLabel="Preview" />);
  return screen.getByLabelText('Preview').props;
}

it('shows the HTML with scripts off', async () => {
  expect(await renderWebViewProps()).toMatchObject({
    source: { html: '<p>' },
    javaScriptEnabled: false,
  });
});

it.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['file:///cache/rose.pdf', false],
])('answers a request for %s with %s', async (url, isAllowed) => {
  expect((await renderWebViewProps()).onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});
