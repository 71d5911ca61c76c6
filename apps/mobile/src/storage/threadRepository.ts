import { getThreadHex } from '../designs/threadDisplay';
import type { DesignThread } from '../types/design';
import type { Database } from '../types/services';
import { incrementAppearanceRevision } from './designRepository';

interface ThreadRow {
  thread_index: number;
  stitch_count: number | null;
  source: string;
  override: string;
  chart_match: string;
}

export function listThreads(database: Database, designId: string): DesignThread[] {
  return database
    .query<ThreadRow>('SELECT * FROM threads WHERE design_id = ? ORDER BY thread_index', [designId])
    .map((row) => ({
      index: row.thread_index,
      stitchCount: row.stitch_count,
      source: JSON.parse(row.source) as DesignThread['source'],
      override: JSON.parse(row.override) as DesignThread['override'],
      match: JSON.parse(row.chart_match) as DesignThread['match'],
    }));
}

/** Replaces the design's threads, and outdates its thumbnail if a color changes. Call in a transaction. */
export function replaceThreads(
  database: Database,
  designId: string,
  threads: readonly DesignThread[],
): void {
  const previousHexes = listThreads(database, designId).map(getThreadHex);
  if (previousHexes.join() !== threads.map(getThreadHex).join()) {
    incrementAppearanceRevision(database, designId);
  }
  database.run('DELETE FROM threads WHERE design_id = ?', [designId]);
  database.run(
    `INSERT INTO threads (design_id, thread_index, stitch_count, source, override, chart_match)
     SELECT ?, value ->> 'index', value ->> 'stitchCount', value -> 'source', value -> 'override', value -> 'match'
     FROM json_each(?)`,
    [designId, JSON.stringify(threads)],
  );
}
