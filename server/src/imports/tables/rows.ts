import { ProblemList } from "../problems";
import type { DateOrder } from "../values/dates";
import { quoted, refuseValue, Unreadable } from "../values/unreadable";
import type { Header, Titled } from "./header";
import { isFilled, type SheetRow } from "./sheet";

/** What people put in a cell that has no value. */
const NO_VALUE = /^([-‐-―]+|n\/a)$/i;

export interface Column<Value> extends Titled {
  read: (text: string, dateOrder?: DateOrder) => Value;
  /** For an empty cell, and for every row when the column is absent. */
  fallback?: Value;
  holdsDates?: boolean;
}

export interface TableLayout<Item> {
  columns: { [Field in keyof Item]-?: Column<Item[Field]> };
  /** The fields that tell one row from another. */
  key: readonly [keyof Item & string, ...(keyof Item & string)[]];
}

/** Turns rows into items, and notes what is wrong with them. A field with no value is left out. */
export class RowReader<Item> {
  readonly problems = new ProblemList();
  private readonly rowByKey = new Map<string, number>();

  constructor(
    private readonly layout: TableLayout<Item>,
    private readonly header: Header,
    private readonly dateOrder?: DateOrder,
  ) {}

  read(row: SheetRow): Item {
    const item: Record<string, unknown> = {};
    for (const [field, column] of Object.entries<Column<unknown>>(this.layout.columns)) {
      const value = this.inCell(row, field, (text) => this.valueOf(text, column));
      if (value !== undefined) item[field] = value;
    }
    const key = this.layout.key.map((field) => item[field]);
    if (!key.includes(undefined)) {
      const earlier = this.rowByKey.get(key.join());
      if (!earlier) this.rowByKey.set(key.join(), row.number);
      else
        this.inCell(row, this.layout.key[0], (text) =>
          refuseValue(text, `repeats row ${earlier}.`),
        );
    }
    return item as Item;
  }

  /** In a CSV file, a separator inside an unquoted value, as in 1,250.500, shifts every later cell. */
  isAligned({ number, cells }: SheetRow): boolean {
    const titles = this.header.row.cells;
    const fits =
      cells.length <= titles.length &&
      cells.findLastIndex(isFilled) <= titles.findLastIndex(isFilled);
    if (!fits) {
      const message = `Row ${number} has more cells than the header has titles. Put quotation marks around a value that holds the separator.`;
      this.problems.add({ row: number, message });
    }
    return fits;
  }

  private valueOf(text: string, column: Column<unknown>): unknown {
    if (isFilled(text) && !NO_VALUE.test(text)) return column.read(text, this.dateOrder);
    if (column.required) throw new Unreadable("the value is missing.");
    return column.fallback;
  }

  private inCell(row: SheetRow, field: string, read: (text: string) => unknown): unknown {
    const index = this.header.places.get(field)?.[0] ?? -1;
    return this.problems.attempt(
      () => read(row.cells[index]?.trim() ?? ""),
      (cause) => {
        const column = this.header.row.cells[index]?.trim() ?? "";
        const message = `Row ${row.number}, column ${quoted(column)}: ${cause}`;
        return { row: row.number, column, message };
      },
    );
  }
}
