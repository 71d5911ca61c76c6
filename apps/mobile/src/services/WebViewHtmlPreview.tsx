import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../types/services';

const INLINE_DOCUMENT_URL = 'about:blank';
/** WebView hands any other origin to the system browser without asking the handler below. */
const ALL_ORIGINS = ['*'];

/** The web view fits the document's viewport width and provides pinch zoom on both platforms. */
export function WebViewHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  // The system may end the web view's process in the background, which leaves the view blank.
  const [mountCount, setMountCount] = useState(0);
  const remount = (): void => setMountCount((count) => count + 1);

  return (
    <WebView
      key={mountCount}
      source={{ html }}
      aria-label={accessibilityLabel}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_DOCUMENT_URL}
      allowsLinkPreview={false}
      textZoom={100}
      onContentProcessDidTerminate={remount}
      onRenderProcessGone={remount}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
