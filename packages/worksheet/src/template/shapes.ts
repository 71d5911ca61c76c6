/** The template's drawing primitives, in points from the page's top left corner. */

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PathStyle {
  strokeHex: string;
  strokeWidth: number;
  dashLengths?: number[];
  fillHex?: string;
}

export interface PathShape extends PathStyle {
  kind: 'path';
  /** SVG path data. */
  data: string;
}

export type FontWeight = 'regular' | 'bold';

export interface TextStyle {
  size: number;
  weight: FontWeight;
  fillHex: string;
}

/** `x` and `y` are the start of the baseline. */
export interface TextShape extends TextStyle {
  kind: 'text';
  text: string;
  x: number;
  y: number;
}

export interface PictureShape extends Rect {
  kind: 'picture';
}

export type Shape = PathShape | TextShape | PictureShape;

export interface TemplatePage {
  /** Drawn first, and clipped to `frame`. */
  framedShapes: Shape[];
  frame: Rect;
  marginShapes: Shape[];
}

export function createPath(data: string, style: PathStyle): PathShape {
  return { kind: 'path', data, ...style };
}

export function formatLinePath(x: number, y: number, deltaX: number, deltaY: number): string {
  return `M${formatNumbers(x, y)} l${formatNumbers(deltaX, deltaY)}`;
}

export function formatRectPath({ x, y, width, height }: Rect): string {
  return `M${formatNumbers(x, y)} h${formatNumbers(width)} v${formatNumbers(height)} h${formatNumbers(-width)} Z`;
}

/** The ellipse that touches the four sides of the rectangle. */
export function formatEllipsePath({ x, y, width, height }: Rect): string {
  const formatArc = (deltaX: number) =>
    `a${formatNumbers(width / 2, height / 2, 0, 1, 0, deltaX, 0)}`;
  return `M${formatNumbers(x, y + height / 2)} ${formatArc(width)} ${formatArc(-width)} Z`;
}

export function createCenteredRect(x: number, y: number, width: number, height: number): Rect {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Rounds to 0.001 pt, which also avoids exponent notation. */
export function formatNumbers(...values: number[]): string {
  return values.map((value) => Number(value.toFixed(3))).join(' ');
}
