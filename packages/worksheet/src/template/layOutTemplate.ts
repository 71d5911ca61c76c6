import type { Printout } from '../printout';
import { createDesignShapes } from './designShapes';
import { createMarginShapes } from './marginShapes';
import type { TemplatePage } from './shapes';
import type { FontMetrics } from './textLayout';
import { createTileGrid, listTiles } from './tileGrid';

/** The one description of the template's geometry, from which the PDF and the preview are drawn. */
export function layOutTemplate(printout: Printout, metrics: FontMetrics): TemplatePage[] {
  const grid = createTileGrid(printout.size, printout.paperSize);
  return listTiles(grid).map((tile) => ({
    framedShapes: createDesignShapes(printout, grid, tile),
    frame: grid.frame,
    marginShapes: createMarginShapes(printout, grid, tile, metrics),
  }));
}
