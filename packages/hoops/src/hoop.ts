import hoops from '../data/hoops.json';

export type HoopShape = 'rect' | 'oval';

export interface Hoop {
  /** Stored with designs and settings, so it never changes. */
  id: string;
  brand: string;
  label: string;
  /** The sewing field, which differs from the nominal size in `label`. */
  widthMm: number;
  heightMm: number;
  shape: HoopShape;
  /** True when `shape` only approximates the real sewing field. */
  isApproximate?: boolean;
}

/** The bundled hoops, grouped by brand. */
export function listHoops(): Hoop[] {
  return [...(hoops as Hoop[])];
}
