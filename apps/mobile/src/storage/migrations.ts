/**
 * `MIGRATIONS[n]` upgrades schema version n to n + 1. Append only: users have run the released ones.
 * The JSON columns hold the shapes of types/design.ts, so a change to those also needs a migration.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE designs (
    id TEXT PRIMARY KEY,
    file_name TEXT NOT NULL,
    display_name TEXT NOT NULL,
    byte_size INTEGER NOT NULL,
    imported_at INTEGER NOT NULL,
    last_opened_at INTEGER NOT NULL,
    format_id TEXT NOT NULL,
    parse_state TEXT NOT NULL,
    width_mm REAL NOT NULL,
    height_mm REAL NOT NULL,
    stitch_count INTEGER NOT NULL,
    jump_count INTEGER NOT NULL,
    trim_count INTEGER NOT NULL,
    color_change_count INTEGER NOT NULL,
    metadata TEXT NOT NULL CHECK (json_valid(metadata)),
    fabric_hex TEXT NOT NULL,
    hoop_id TEXT,
    rotation_degrees INTEGER NOT NULL DEFAULT 0,
    appearance_revision INTEGER NOT NULL DEFAULT 0,
    thumbnail_path TEXT,
    thumbnail_revision INTEGER,
    is_source_unreadable INTEGER NOT NULL DEFAULT 0,
    is_deleted INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX designs_by_last_opened_at ON designs (last_opened_at);

  CREATE TABLE fit_outlines (
    design_id TEXT PRIMARY KEY REFERENCES designs (id) ON DELETE CASCADE,
    outline TEXT NOT NULL CHECK (json_valid(outline))
  );

  CREATE TABLE threads (
    design_id TEXT NOT NULL REFERENCES designs (id) ON DELETE CASCADE,
    thread_index INTEGER NOT NULL,
    stitch_count INTEGER,
    source TEXT NOT NULL CHECK (json_valid(source)),
    override TEXT NOT NULL CHECK (json_valid(override)),
    chart_match TEXT NOT NULL CHECK (json_valid(chart_match)),
    PRIMARY KEY (design_id, thread_index)
  );

  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
  );

  CREATE TABLE custom_hoops (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    width_mm REAL NOT NULL,
    height_mm REAL NOT NULL,
    shape TEXT NOT NULL
  );

  CREATE TABLE owned_hoops (hoop_id TEXT PRIMARY KEY);

  CREATE TABLE owned_threads (thread_key TEXT PRIMARY KEY);
  `,
];
