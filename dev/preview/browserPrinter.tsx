import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HtmlPreviewProps, Printer } from '../../apps/mobile/src/types/services';

/**
 * A page cannot turn HTML into PDF bytes. The stand-in's "PDF" is therefore the HTML itself, and
 * both Print and Share PDF open it in the browser's print dialog, which offers "Save as PDF".
 */
export function createBrowserPrinter(): Printer {
  return {
    createPdf: async (html) => new TextEncoder().encode(html),
    printPdf: async (uri) => {
      const file = await (await fetch(uri)).blob();
      if (await isHtmlInPlaceOfPdf(file)) await printHtmlFile(file);
      else window.open(uri, '_blank');
    },
  };
}

export async function isHtmlInPlaceOfPdf(file: Blob): Promise<boolean> {
  return file.type === 'application/pdf' && (await file.slice(0, 4).text()) !== '%PDF';
}

export async function printHtmlFile(file: Blob): Promise<void> {
  const frameName = 'print-frame';
  document.querySelector(`iframe[name="${frameName}"]`)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    name: frameName,
    srcdoc: await file.text(),
  });
  // Lets this page call print() on the frame, whose own scripts stay off.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
}

/** An iframe ignores the viewport tag, so this scales it to the tag's width as a web view would. */
export function IframeHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const viewportWidth = Number(/name="viewport" content="width=(\d+)/.exec(html)?.[1] ?? width);
  const scale = width / viewportWidth;
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width > 0 && (
        <iframe
          title={accessibilityLabel}
          sandbox="allow-same-origin"
          srcDoc={html}
          style={{
            position: 'absolute',
            width: viewportWidth,
            height: height / scale,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
