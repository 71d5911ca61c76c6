import type { Renderer } from '@tambour/renderer';
import type { StoreApi } from 'zustand';

import { createRenderSource, rotateContent } from '../designs/createRenderSource';
import { createTaskQueue } from '../storage/createTaskQueue';
import { findDesign } from '../storage/designRepository';
import type { Storage } from '../storage/openStorage';
import { listThreads } from '../storage/threadRepository';
import { hasCurrentThumbnail, saveThumbnail } from '../storage/thumbnails';
import type { LibraryState } from './libraryStore';

const THUMBNAIL_SIZE_PX = 384;

export interface ThumbnailRequest {
  designId: string;
  /** A thumbnail file that failed to decode; it is rebuilt although its revision is current. */
  corruptPath: string | null;
  signal: AbortSignal;
}

/** Rows request their thumbnail while they are mounted, so visible rows are served first. */
export interface ThumbnailQueue {
  requestThumbnail(request: ThumbnailRequest): void;
}

export function createThumbnailQueue(
  storage: Storage,
  renderer: Renderer,
  libraryStore: StoreApi<LibraryState>,
): ThumbnailQueue {
  const enqueueTask = createTaskQueue();

  async function buildThumbnail({
    designId,
    corruptPath,
    signal,
  }: ThumbnailRequest): Promise<void> {
    const design = signal.aborted ? null : findDesign(storage.database, designId);
    if (design === null || design.parseState === 'failed') return;
    if (hasCurrentThumbnail(design) && design.thumbnailPath !== corruptPath) return;

    const content = await libraryStore.getState().loadContent(design);
    if (content === null) return;
    const pngBytes = await renderer.renderPng({
      source: createRenderSource(
        design,
        rotateContent(content, design.rotationDegrees),
        listThreads(storage.database, designId),
      ),
      fabricHex: design.fabricHex,
      sizePx: THUMBNAIL_SIZE_PX,
      priority: 'background',
      signal,
    });
    await saveThumbnail(storage, design, pngBytes);
    libraryStore.getState().reloadDesign(designId);
  }

  return {
    requestThumbnail: (request) => {
      enqueueTask(() => buildThumbnail(request)).catch((error: unknown) => {
        if (!request.signal.aborted)
          console.warn(`Failed to build the thumbnail of design ${request.designId}.`, error);
      });
    },
  };
}
