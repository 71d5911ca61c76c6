import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../apps/mobile/src/App';
import { createPreviewServices } from './createPreviewServices';

export async function startPreview(): Promise<void> {
  const services = await createPreviewServices();
  registerRootComponent(() => createElement(App, { services }));
}
