import { setImmediate as yieldToRequests } from "node:timers/promises";
import { MAX_IMPORT_ROWS } from "../limits";
import { ProblemList, refuseFile } from "../problems";
import { orderOfDates, type DateOrder } from "../values/dates";
import { quoted, refuseValue, Unreadable } from "../values/unreadable";
import { vocabulary } from "../values/words";
import { readCsv } from "./csv";
import { HeaderFinder, type Titled } from "./header";
import { isFilled, refuseTooManyRows, type SheetRow } from "./sheet";
import { isWorkbook, readWorkbook } from "./workbook";

const ROWS_BETWEEN_YIELDS = 500;
/** What people put in a cell that has no value. */
const DASH = /^[-‐-―]+$/;
const totalWord = vocabulary({
  total: ["totals", "grand total", "sum", "المجموع", "مجموع", "الإجمالي", "إجمالي"],
});

export interface Column<Value> extends Titled {
  read: (text: string, dateOrder?: DateOrder) => Value;
  holdsDates?: boolean;
}

export interface TableLayout<Item> {
  columns: {
    [Field in keyof Item]-?: Column<Item[Field]> &
      (undefined extends Item[Field] ? unknown : { required: true });
  };
  /** The fields that tell one row from another. */
  key: readonly [keyof Item & string, ...(keyof Item & string)[]];
}

export interface TableOptions {
  sheet?: string;
  dateOrder?: DateOrder;
}

export interface Table<Item> {
  items: Item[];
  ignoredColumns: string[];
}

interface PlacedColumn extends Column<unknown> {
  field: string;
  index: number;
  title: string;
}

function isTotalsRow({ cells }: SheetRow, keyIndex: number): boolean {
  return cells.some(totalWord) && !/\p{N}/u.test(cells[keyIndex] ?? "");
}

/** In a CSV file, a separator inside an unquoted value, as in 1,250.500, shifts every later cell. */
function isShifted({ cells }: SheetRow, titles: readonly string[]): boolean {
  return (
    cells.length > titles.length || cells.findLastIndex(isFilled) > titles.findLastIndex(isFilled)
  );
}

function readCell(text: string, column: PlacedColumn, dateOrder?: DateOrder): unknown {
  if (isFilled(text) && !DASH.test(text)) return column.read(text, dateOrder);
  if (column.required) throw new Unreadable("the value is missing.");
  return undefined;
}

/** Every row of a CSV file or workbook as an item, or a refusal that lists what is wrong and where. */
export async function readTable<Item>(
  bytes: Uint8Array,
  layout: TableLayout<Item>,
  options: TableOptions = {},
): Promise<Table<Item>> {
  const columns = layout.columns as Record<string, Column<unknown>>;
  const finder = new HeaderFinder(columns);
  const sheets = isWorkbook(bytes)
    ? await readWorkbook(bytes)
    : [readCsv(bytes, (rows) => finder.likeness(rows))];
  const { sheet, header } = finder.find(sheets, options.sheet);
  const titles = header.row.cells.map((title) => title.trim());
  const placed = Object.entries(columns).flatMap(([field, column]): PlacedColumn[] => {
    const index = header.fields.indexOf(field);
    return index < 0 ? [] : [{ ...column, field, index, title: titles[index] ?? "" }];
  });
  const keyIndex = header.fields.indexOf(layout.key[0]);

  const rows = sheet.rows.slice(sheet.rows.indexOf(header.row) + 1);
  const last = rows.at(-1);
  if (last && isTotalsRow(last, keyIndex)) rows.pop();
  if (rows.length === 0) refuseFile("The file has no rows under its header.");
  if (rows.length > MAX_IMPORT_ROWS) refuseTooManyRows();

  const dateOrder =
    options.dateOrder ??
    orderOfDates(
      placed
        .filter(({ holdsDates }) => holdsDates)
        .flatMap(({ index }) => rows.map(({ cells }) => cells[index] ?? "")),
    );

  const problems = new ProblemList();
  const rowByKey = new Map<string, number>();
  const items: Item[] = [];
  for (const row of rows) {
    if (items.length % ROWS_BETWEEN_YIELDS === 0) await yieldToRequests();
    if (sheet.name === undefined && isShifted(row, titles)) {
      const message = `Row ${row.number} has more cells than the header. Put quotation marks around a value that holds the separator.`;
      problems.add({ row: row.number, message });
      continue;
    }
    const inCell = (index: number, read: (text: string) => unknown): unknown =>
      problems.attempt(
        () => read(row.cells[index]?.trim() ?? ""),
        (cause) => ({
          row: row.number,
          column: titles[index],
          message: `Row ${row.number}, column ${quoted(titles[index] ?? "")}: ${cause}`,
        }),
      );
    const item: Record<string, unknown> = {};
    for (const column of placed) {
      item[column.field] = inCell(column.index, (text) => readCell(text, column, dateOrder));
    }
    inCell(keyIndex, (text) => {
      if (placed.some(({ field }) => layout.key.some((key) => key === field) && !item[field]))
        return;
      const key = layout.key.map((field) => item[field]).join();
      const earlier = rowByKey.get(key);
      if (earlier) refuseValue(text, `repeats row ${earlier}.`);
      rowByKey.set(key, row.number);
    });
    items.push(item as Item);
  }
  problems.refuseIfAny();
  const ignoredColumns = titles.filter((title, index) => isFilled(title) && !header.fields[index]);
  return { items, ignoredColumns };
}
