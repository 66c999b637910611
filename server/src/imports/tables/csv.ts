import { CsvError, parse, type Options } from "csv-parse/sync";
import { fileText, type Encoding } from "../file-text";
import {
  MAX_COLUMNS,
  MAX_CSV_CELLS,
  MAX_IMPORT_ROWS,
  MAX_ROW_LENGTH,
  MAX_ROWS_ABOVE_HEADER,
} from "../limits";
import { refuseFile } from "../problems";
import { isFilled, refuseTooManyRows, type Sheet, type SheetRow } from "./sheet";

const SEPARATORS = [",", ";", "\t", "|"];
const CELL_ENDS = new Set([...SEPARATORS, "\r", "\n"]);
const MAX_RECORDS = MAX_ROWS_ABOVE_HEADER + 1 + MAX_IMPORT_ROWS;
const ENCODING_ADVICE =
  'In Excel, save it as "CSV UTF-8" or as .xlsx. Or import with --encoding windows-1256 (plain Arabic "CSV") or utf-16 ("Unicode Text").';

function rowsOf(text: string, options: Options): SheetRow[] {
  const rows: SheetRow[] = [];
  parse(text, {
    ...options,
    record_delimiter: ["\r\n", "\n", "\r"],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    on_record: (cells, { records, empty_lines }) => {
      const number = records + empty_lines;
      if (cells.length > MAX_COLUMNS)
        refuseFile(`Row ${number} has more than ${MAX_COLUMNS} columns.`);
      rows.push({ number, cells });
      return null;
    },
  });
  return rows;
}

/** Without the lines of bare separators that Excel adds for every row that was ever formatted. */
function tableIn(text: string): string {
  let end = text.length;
  while (CELL_ENDS.has(text.charAt(end - 1))) end -= 1;
  let cells = 0;
  for (let at = 0; at < end; at += 1) if (CELL_ENDS.has(text.charAt(at))) cells += 1;
  if (cells > MAX_CSV_CELLS) refuseFile(`The file has more than ${MAX_CSV_CELLS} cells. Split it.`);
  return text.slice(0, end) + (/^[^\r\n]*/.exec(text.slice(end, end + MAX_COLUMNS))?.[0] ?? "");
}

/** The separator is the one under which the first rows look most like the header, which a title cannot mislead. */
export function readCsv(
  bytes: Uint8Array,
  likeness: (rows: SheetRow[]) => number,
  encoding?: Encoding,
): Sheet {
  const text = tableIn(fileText(bytes, ENCODING_ADVICE, encoding));
  const top = { to: MAX_ROWS_ABOVE_HEADER + 1, skip_records_with_error: true };
  const scores = SEPARATORS.map((delimiter) =>
    likeness(rowsOf(text.slice(0, MAX_ROW_LENGTH), { ...top, delimiter })),
  );
  const delimiter = SEPARATORS[scores.indexOf(Math.max(...scores))];
  try {
    const rows = rowsOf(text, { delimiter, to: MAX_RECORDS + 1, max_record_size: MAX_ROW_LENGTH });
    if (rows.length > MAX_RECORDS) refuseTooManyRows();
    return { rows: rows.filter(({ cells }) => cells.some(isFilled)) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    return refuseFile(
      `Row ${row} has a quotation mark that is never closed, or more than ${MAX_ROW_LENGTH} characters.`,
    );
  }
}
