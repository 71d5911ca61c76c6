import type { Renderer } from '@tambour/renderer';
import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useRenderer } from '../../contexts/StoreContext';
import type { FileStore } from '../../types/services';

const SWATCH_DIRECTORY = 'fabrics';
const SWATCH_SIZE_PX = 192;

/** Each swatch is rendered once per launch. */
const swatchCaches = new WeakMap<Renderer, Map<string, Promise<string>>>();

/** The URI of a picture of the woven fabric; null until it is rendered, or when that fails. */
export function useFabricSwatchUri(fabricHex: string): string | null {
  const renderer = useRenderer();
  const { temporaryFiles } = useServices();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    const cache = swatchCaches.get(renderer) ?? new Map<string, Promise<string>>();
    swatchCaches.set(renderer, cache);
    const request = cache.get(fabricHex) ?? writeSwatch(renderer, temporaryFiles, fabricHex);
    cache.set(fabricHex, request);

    let isCurrent = true;
    request.then(
      (swatchUri) => {
        if (isCurrent) setUri(swatchUri);
      },
      (error: unknown) => {
        cache.delete(fabricHex);
        console.warn(`Failed to render the swatch of fabric ${fabricHex}.`, error);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [renderer, temporaryFiles, fabricHex]);

  return uri;
}

async function writeSwatch(
  renderer: Renderer,
  temporaryFiles: FileStore,
  fabricHex: string,
): Promise<string> {
  const path = `${SWATCH_DIRECTORY}/${fabricHex.slice(1)}.png`;
  const pngBytes = await renderer.renderFabricPng({ fabricHex, sizePx: SWATCH_SIZE_PX });
  await temporaryFiles.writeFile(path, pngBytes);
  return temporaryFiles.getUri(path);
}
