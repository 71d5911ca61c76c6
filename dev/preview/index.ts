import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

// The Skia module reads the CanvasKit global when it is evaluated, so the app is imported afterwards.
void LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri })
  .then(() => import('./startPreview'))
  .then(({ startPreview }) => startPreview());
