export const MAX_FILE_BYTE_SIZE = 50 * 1024 * 1024;
export const MAX_COMMAND_COUNT = 2_000_000;
export const MAX_SIDE_MM = 2000;

/** No format stores more than 1,000 colors. The bound keeps per-block objects from exhausting memory. */
export const MAX_BLOCK_COUNT = 10_000;
