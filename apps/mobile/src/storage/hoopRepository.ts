import type { Hoop } from '@tambour/hoops';

import type { Database } from '../types/services';
import { runTransaction } from './runTransaction';
import { readSettings, writeSettings } from './settingsRepository';

export const CUSTOM_HOOP_BRAND = 'Custom';

export type CustomHoop = Pick<Hoop, 'id' | 'label' | 'widthMm' | 'heightMm' | 'shape'>;

export function listCustomHoops(database: Database): Hoop[] {
  return database
    .query<CustomHoop>(
      'SELECT id, label, width_mm AS widthMm, height_mm AS heightMm, shape FROM custom_hoops ORDER BY label',
    )
    .map((hoop) => ({ ...hoop, brand: CUSTOM_HOOP_BRAND }));
}

export function writeCustomHoop(
  database: Database,
  { id, label, widthMm, heightMm, shape }: CustomHoop,
): void {
  database.run(
    'INSERT OR REPLACE INTO custom_hoops (id, label, width_mm, height_mm, shape) VALUES (?, ?, ?, ?, ?)',
    [id, label, widthMm, heightMm, shape],
  );
}

/** Also clears the hoop from every design and from the default. */
export function deleteCustomHoop(database: Database, hoopId: string): void {
  runTransaction(database, () => {
    database.run('DELETE FROM custom_hoops WHERE id = ?', [hoopId]);
    database.run('UPDATE designs SET hoop_id = NULL WHERE hoop_id = ?', [hoopId]);
    if (readSettings(database).defaultHoopId === hoopId)
      writeSettings(database, { defaultHoopId: null });
  });
}

export function listOwnedHoopIds(database: Database): string[] {
  return database
    .query<{ hoop_id: string }>('SELECT hoop_id FROM owned_hoops')
    .map((row) => row.hoop_id);
}

export function writeHoopOwnership(database: Database, hoopId: string, isOwned: boolean): void {
  database.run(
    isOwned
      ? 'INSERT OR IGNORE INTO owned_hoops (hoop_id) VALUES (?)'
      : 'DELETE FROM owned_hoops WHERE hoop_id = ?',
    [hoopId],
  );
}
