import type { FormatId } from '@tambour/formats';
import { rotateSize, type PatternMetadata, type RotationDegrees } from '@tambour/pattern';

import type { Design, ParseState } from '../types/design';

export interface DesignRow {
  id: string;
  file_name: string;
  display_name: string;
  byte_size: number;
  imported_at: number;
  last_opened_at: number;
  format_id: FormatId;
  parse_state: Exclude<ParseState, 'failed'>;
  /** Before rotation. */
  width_mm: number;
  height_mm: number;
  stitch_count: number;
  jump_count: number;
  trim_count: number;
  color_change_count: number;
  metadata: string;
  fabric_hex: string;
  hoop_id: string | null;
  rotation_degrees: RotationDegrees;
  appearance_revision: number;
  thumbnail_path: string | null;
  thumbnail_revision: number | null;
  is_source_unreadable: 0 | 1;
  /** Set while the deletion can be undone. */
  is_deleted: 0 | 1;
}

export function convertRowToDesign(row: DesignRow): Design {
  return {
    id: row.id,
    fileName: row.file_name,
    displayName: row.display_name,
    formatId: row.format_id,
    byteSize: row.byte_size,
    importedAt: row.imported_at,
    lastOpenedAt: row.last_opened_at,
    parseState: row.is_source_unreadable ? 'failed' : row.parse_state,
    size: rotateSize({ widthMm: row.width_mm, heightMm: row.height_mm }, row.rotation_degrees),
    stitchCount: row.stitch_count,
    jumpCount: row.jump_count,
    trimCount: row.trim_count,
    colorChangeCount: row.color_change_count,
    metadata: JSON.parse(row.metadata) as PatternMetadata,
    fabricHex: row.fabric_hex,
    hoopId: row.hoop_id,
    rotationDegrees: row.rotation_degrees,
    appearanceRevision: row.appearance_revision,
    thumbnailPath: row.thumbnail_path,
    thumbnailRevision: row.thumbnail_revision,
  };
}
