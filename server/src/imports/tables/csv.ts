import { CsvError, parse, type Options } from "csv-parse/sync";
import { fileText } from "../file-text";
import { MAX_IMPORT_ROWS, MAX_LINE_LENGTH, MAX_ROWS_ABOVE_HEADER } from "../limits";
import { refuseFile } from "../problems";
import { isFilled, refuseTooManyRows, type Sheet, type SheetRow } from "./sheet";

const SEPARATORS = [",", ";", "\t", "|"];
const TOO_LONG_LINE = new RegExp(`(^|\\n)[^\\n]{${MAX_LINE_LENGTH + 1}}`);
const MAX_RECORDS = MAX_ROWS_ABOVE_HEADER + 1 + MAX_IMPORT_ROWS;

function rowsOf(text: Buffer, options: Options): SheetRow[] {
  const rows: SheetRow[] = [];
  parse(text, {
    ...options,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    on_record: (cells, { records, empty_lines }) => {
      rows.push({ number: records + empty_lines, cells });
      return null;
    },
  });
  return rows;
}

/** The separator is the one under which the first rows look most like the header, which a title cannot mislead. */
export function readCsv(bytes: Uint8Array, likeness: (rows: SheetRow[]) => number): Sheet {
  const lines = fileText(bytes, 'In Excel, save it as "CSV UTF-8" or as .xlsx.').replace(
    /\r\n?/g,
    "\n",
  );
  if (TOO_LONG_LINE.test(lines)) refuseFile(`A line is longer than ${MAX_LINE_LENGTH} characters.`);
  // Excel writes a line of bare separators for every row that was ever formatted.
  const text = Buffer.from(lines.replace(/^[,;|\t ]+$/gm, ""));

  const scores = SEPARATORS.map((delimiter) =>
    likeness(
      rowsOf(text.subarray(0, MAX_LINE_LENGTH), {
        delimiter,
        to: MAX_ROWS_ABOVE_HEADER + 1,
        skip_records_with_error: true,
      }),
    ),
  );
  const delimiter = SEPARATORS[scores.indexOf(Math.max(...scores))];
  try {
    const rows = rowsOf(text, { delimiter, to: MAX_RECORDS + 1 });
    if (rows.length > MAX_RECORDS) refuseTooManyRows();
    return { rows: rows.filter(({ cells }) => cells.some(isFilled)) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    return refuseFile(`Row ${row} has a quotation mark that is never closed.`);
  }
}
