export const SOURCE_DIRECTORY = 'sources';
export const STITCH_CACHE_DIRECTORY = 'stitches';
export const THUMBNAIL_DIRECTORY = 'thumbnails';

export function getSourcePath(designId: string): string {
  return `${SOURCE_DIRECTORY}/${designId}`;
}

export function getStitchCachePath(designId: string): string {
  return `${STITCH_CACHE_DIRECTORY}/${designId}`;
}
