import { rotateFitOutline, type FitOutline } from '@tambour/hoops';

import type { Design, DesignChanges } from '../types/design';
import type { Database } from '../types/services';
import { convertRowToDesign, type DesignRow } from './designRow';

const NO_LIMIT = -1;

/** Newest first, without the designs that await their deletion. */
export function listDesigns(database: Database, maxRowCount = NO_LIMIT): Design[] {
  return database
    .query<DesignRow>(
      'SELECT * FROM designs WHERE NOT is_deleted ORDER BY last_opened_at DESC LIMIT ?',
      [maxRowCount],
    )
    .map(convertRowToDesign);
}

export function findDesign(database: Database, designId: string): Design | null {
  const [row] = database.query<DesignRow>('SELECT * FROM designs WHERE id = ? AND NOT is_deleted', [
    designId,
  ]);
  return row ? convertRowToDesign(row) : null;
}

/** Includes the designs that await their deletion. */
export function hasDesignRow(database: Database, designId: string): boolean {
  return database.query('SELECT 1 FROM designs WHERE id = ?', [designId]).length > 0;
}

/** The current time, advanced past every stored value so that the order survives clock changes. */
export function getNextOpenedAt(database: Database): number {
  const [{ latest }] = database.query<{ latest: number | null }>(
    'SELECT MAX(last_opened_at) AS latest FROM designs',
  );
  return Math.max(Date.now(), (latest ?? 0) + 1);
}

export function insertDesignRow(database: Database, columns: Partial<DesignRow>): void {
  const names = Object.keys(columns);
  database.run(
    `INSERT INTO designs (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})`,
    Object.values(columns),
  );
}

export function updateDesignRow(
  database: Database,
  designId: string,
  columns: Partial<DesignRow>,
): void {
  const assignments = Object.keys(columns).map((name) => `${name} = ?`);
  database.run(`UPDATE designs SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    designId,
  ]);
}

export function updateDesign(database: Database, design: Design, changes: DesignChanges): void {
  const { displayName, fabricHex, hoopId, rotationDegrees } = { ...design, ...changes };
  const hasNewAppearance =
    fabricHex !== design.fabricHex || rotationDegrees !== design.rotationDegrees;
  updateDesignRow(database, design.id, {
    display_name: displayName,
    fabric_hex: fabricHex,
    hoop_id: hoopId,
    rotation_degrees: rotationDegrees,
    appearance_revision: design.appearanceRevision + (hasNewAppearance ? 1 : 0),
  });
}

export function incrementAppearanceRevision(database: Database, designId: string): void {
  database.run('UPDATE designs SET appearance_revision = appearance_revision + 1 WHERE id = ?', [
    designId,
  ]);
}

/** The outline as displayed, after the design's rotation. */
export function readFitOutline(database: Database, design: Design): FitOutline {
  const [{ outline }] = database.query<{ outline: string }>(
    'SELECT outline FROM fit_outlines WHERE design_id = ?',
    [design.id],
  );
  return rotateFitOutline(JSON.parse(outline) as FitOutline, design.rotationDegrees);
}

export function writeFitOutline(database: Database, designId: string, outline: FitOutline): void {
  database.run('INSERT OR REPLACE INTO fit_outlines (design_id, outline) VALUES (?, ?)', [
    designId,
    JSON.stringify(outline),
  ]);
}
