import { setImmediate as yieldToRequests } from "node:timers/promises";
import type { Encoding } from "../file-text";
import { MAX_IMPORT_ROWS, MAX_PROBLEMS_SHOWN } from "../limits";
import { refuseFile } from "../problems";
import { orderOfDates, type DateOrder } from "../values/dates";
import { vocabulary } from "../values/words";
import { readCsv } from "./csv";
import { HeaderFinder } from "./header";
import { RowReader, type Column, type TableLayout } from "./rows";
import { isFilled, refuseTooManyRows, type SheetRow } from "./sheet";
import { isWorkbook, readWorkbook } from "./workbook";

const ROWS_BETWEEN_YIELDS = 500;
const totalWord = vocabulary({
  total: ["total", "totals", "grand total", "sum", "المجموع", "مجموع", "الإجمالي", "إجمالي"],
});

interface TableOptions {
  sheet?: string;
  encoding?: Encoding;
  dateOrder?: DateOrder;
}

/** Every row of a CSV file or workbook as an item, or a refusal that lists what is wrong and where. */
export async function readTable<Item>(
  bytes: Uint8Array,
  layout: TableLayout<Item>,
  options: TableOptions = {},
): Promise<{ items: Item[]; ignoredColumns: string[] }> {
  const columns: Record<string, Column<unknown>> = layout.columns;
  const finder = new HeaderFinder(columns);
  const sheets = isWorkbook(bytes)
    ? await readWorkbook(bytes)
    : [readCsv(bytes, (rows) => finder.likeness(rows), options.encoding)];
  const { sheet, header } = finder.find(sheets, options.sheet);
  const cellOf = ({ cells }: SheetRow, field: string): string =>
    cells[header.places.get(field)?.[0] ?? -1] ?? "";

  const rows = sheet.rows.slice(sheet.rows.indexOf(header.row) + 1);
  const last = rows.at(-1);
  if (last?.cells.some(totalWord) && !/\p{N}/u.test(cellOf(last, layout.key[0]))) rows.pop();
  if (rows.length === 0) refuseFile("The file has no rows under its header.");
  if (rows.length > MAX_IMPORT_ROWS) refuseTooManyRows();

  const dates = Object.keys(columns)
    .filter((field) => columns[field]?.holdsDates)
    .flatMap((field) => rows.map((row) => cellOf(row, field)));
  const reader = new RowReader(layout, header, options.dateOrder ?? orderOfDates(dates));
  const isCsv = sheet.name === undefined;
  const items: Item[] = [];
  for (const row of rows) {
    if (!isCsv || reader.isAligned(row)) items.push(reader.read(row));
    if (items.length % ROWS_BETWEEN_YIELDS === 0) await yieldToRequests();
  }
  reader.problems.refuseIfAny();

  const used = [...header.places.values()].flat();
  const ignoredColumns = header.row.cells.filter(
    (title, index) => isFilled(title) && !used.includes(index),
  );
  return { items, ignoredColumns: ignoredColumns.slice(0, MAX_PROBLEMS_SHOWN) };
}
