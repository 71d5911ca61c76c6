export { App } from '../../apps/mobile/src/App';
export { createPreviewServices } from './createPreviewServices';
