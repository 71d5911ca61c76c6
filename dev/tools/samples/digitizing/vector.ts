/** A position or displacement in millimeters, with x pointing right and y pointing down. */
export type Vector = readonly [x: number, y: number];

export type Transform = (point: Vector) => Vector;

export const ORIGIN: Vector = [0, 0];

export function addVectors(first: Vector, second: Vector): Vector {
  return [first[0] + second[0], first[1] + second[1]];
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return [first[0] - second[0], first[1] - second[1]];
}

export function scaleVector([x, y]: Vector, factor: number): Vector {
  return [x * factor, y * factor];
}

/** Positive angles turn clockwise on screen. */
export function rotateVector([x, y]: Vector, angleDegrees: number): Vector {
  const cosine = Math.cos((angleDegrees * Math.PI) / 180);
  const sine = Math.sin((angleDegrees * Math.PI) / 180);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

export function movePoint(point: Vector, angleDegrees: number, distanceMm: number): Vector {
  return addVectors(point, rotateVector([distanceMm, 0], angleDegrees));
}

export function interpolateNumbers(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function interpolatePoints(start: Vector, end: Vector, fraction: number): Vector {
  return addVectors(start, scaleVector(subtractVectors(end, start), fraction));
}

export function getDistance(start: Vector, end: Vector): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function getDirectionDegrees(start: Vector, end: Vector): number {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

/** Distance from `point` to the infinite line through `start` and `end`. */
export function getDistanceToLine(point: Vector, start: Vector, end: Vector): number {
  const offset = subtractVectors(point, start);
  return Math.abs(rotateVector(offset, -getDirectionDegrees(start, end))[1]);
}

/** Maps local coordinates to design coordinates: scales, rotates, then moves to `origin`. */
export function createTransform(origin: Vector, angleDegrees = 0, scale = 1): Transform {
  return (point) => addVectors(origin, rotateVector(scaleVector(point, scale), angleDegrees));
}
