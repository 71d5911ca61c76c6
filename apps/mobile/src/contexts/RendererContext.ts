import type { Renderer } from '@tambour/renderer';

import { useStores } from './StoreContext';

export function useRenderer(): Renderer {
  return useStores().renderer;
}
