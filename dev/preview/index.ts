import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { createElement } from 'react';

async function startPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  // The Skia module reads the CanvasKit global when it is evaluated, so the app is imported afterwards.
  const { App, createPreviewServices } = await import('./previewModules');
  const services = await createPreviewServices();
  // The benchmark times the app's startup from here, without the loading of the stand-ins.
  performance.mark('app-start');
  registerRootComponent(() => createElement(App, { services }));
}

void startPreview();
