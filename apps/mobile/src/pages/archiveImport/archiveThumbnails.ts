import {
  applyColorSidecar,
  readArchiveEntry,
  readDesign,
  type ArchiveFile,
} from '@tambour/formats';
import type { Renderer, RenderSource } from '@tambour/renderer';

import { createTaskQueue } from '../../storage/createTaskQueue';
import type { FileStore } from '../../types/services';

const THUMBNAIL_DIRECTORY = 'archiveThumbnails';
const THUMBNAIL_SIZE_PX = 216;

export interface ArchiveThumbnails {
  fabricHex: string;
  /** Resolves to an image URI. Rejects when `signal` aborts. */
  loadThumbnail(file: ArchiveFile, signal: AbortSignal): Promise<string>;
}

/** Renders one design at a time, into temporary files that replace those of the previous archive. */
export function createArchiveThumbnails(
  renderer: Renderer,
  temporaryFiles: FileStore,
  fabricHex: string,
): ArchiveThumbnails {
  const enqueueTask = createTaskQueue();
  const uris = new Map<ArchiveFile, string>();
  // The image cache is keyed by URI, so each archive has file names of its own.
  const pathPrefix = `${THUMBNAIL_DIRECTORY}/${Date.now()}-`;

  async function renderThumbnail(file: ArchiveFile, signal: AbortSignal): Promise<string> {
    const pngBytes = await renderer.renderPng({
      source: createSource(file, await readArchiveEntry(file.entry, signal)),
      fabricHex,
      sizePx: THUMBNAIL_SIZE_PX,
      // The Library's own thumbnails, under this page, are background jobs.
      priority: 'interactive',
      signal,
    });
    if (uris.size === 0) temporaryFiles.deleteDirectory(THUMBNAIL_DIRECTORY);
    const path = `${pathPrefix}${uris.size}.png`;
    await temporaryFiles.writeFile(path, pngBytes);
    const uri = temporaryFiles.getUri(path);
    uris.set(file, uri);
    return uri;
  }

  return {
    fabricHex,
    loadThumbnail: async (file, signal) =>
      uris.get(file) ?? enqueueTask(() => uris.get(file) ?? renderThumbnail(file, signal)),
  };
}

function createSource({ entry, sidecarThreads }: ArchiveFile, bytes: Uint8Array): RenderSource {
  const result = readDesign(bytes, entry.fileName);
  if (result.outcome === 'previewOnly') {
    return { ...result.preview, kind: 'picture', rotationDegrees: 0 };
  }
  const { pattern } = result;
  const threads = applyColorSidecar(pattern.threads, sidecarThreads ?? []);
  return { kind: 'stitches', pattern, threadHexes: threads.map(({ hex }) => hex) };
}
