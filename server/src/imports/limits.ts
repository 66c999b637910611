export const MEGABYTE = 1024 * 1024;
export const MAX_IMPORT_BYTES = 20 * MEGABYTE;
export const MAX_IMPORT_ROWS = 100_000;
/** How many filled rows, such as a title, may stand above the header. */
export const MAX_ROWS_ABOVE_HEADER = 20;
export const MAX_ROW_LENGTH = 50_000;
/** As many as Excel has. */
export const MAX_COLUMNS = 16_384;
export const MAX_CSV_CELLS = 5_000_000;
export const MAX_UNPACKED_BYTES = 64 * MEGABYTE;
export const MAX_WORKBOOK_PARTS = 1_000;
export const MAX_WORKBOOK_CELLS = 10_000_000;
export const MAX_PROBLEMS_SHOWN = 100;
