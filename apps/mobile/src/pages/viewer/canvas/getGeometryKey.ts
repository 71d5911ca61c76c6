import type { RenderSource } from '@tambour/renderer';

const idsByObject = new WeakMap<object, number>();
let nextId = 0;

function getObjectId(object: object): number {
  const id = idsByObject.get(object) ?? nextId++;
  idsByObject.set(object, id);
  return id;
}

/** A React key that changes with the source's geometry, and not with its thread colors. */
export function getGeometryKey(source: RenderSource): string {
  if (source.kind === 'stitches') return String(getObjectId(source.pattern));
  const { imageBytes, widthMm, heightMm, rotationDegrees } = source;
  return [imageBytes && getObjectId(imageBytes), widthMm, heightMm, rotationDegrees].join();
}
