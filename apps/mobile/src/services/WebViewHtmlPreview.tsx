import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../types/services';

export function WebViewHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  return <WebView source={{ html }} javaScriptEnabled={false} aria-label={accessibilityLabel} />;
}
