import type { ReactElement } from 'react';

import type { HtmlPreviewProps, Printer } from '../../apps/mobile/src/types/services';

export function createBrowserPrinter(): Printer {
  return {
    createPdf: async (html) => new TextEncoder().encode(html),
    printPdf: async (uri) => {
      window.open(uri, '_blank');
    },
  };
}

export function IframeHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  return (
    <iframe title={accessibilityLabel} sandbox="" srcDoc={html} style={{ flex: 1, border: 0 }} />
  );
}
