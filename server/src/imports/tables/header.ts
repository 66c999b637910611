import { MAX_ROWS_ABOVE_HEADER } from "../limits";
import { refuseFile } from "../problems";
import { quoted } from "../values/unreadable";
import { folded, vocabulary } from "../values/words";
import type { Sheet, SheetRow } from "./sheet";

/** Only units that leave a value's meaning alone: "Net (fils)" is not the column "Net". */
const HARMLESS_UNIT = /[([]\s*(kwd|k\.?d\.?|د\.?ك\.?|دينار|km|كم|[1١]\s*-\s*[5٥])\s*[)\]]/i;

export interface Titled {
  /** The first is the one that messages use. */
  titles: readonly string[];
  required: boolean;
}

export interface Header {
  row: SheetRow;
  /** For each field that the row names, the cells that do. */
  places: Map<string, number[]>;
}

/** Finds the row of column titles, under whatever an office has put above it. */
export class HeaderFinder {
  private readonly fieldOf: (title: string) => string | undefined;

  constructor(private readonly columns: Record<string, Titled>) {
    const titles = Object.entries(columns).map(([field, column]) => [field, column.titles]);
    this.fieldOf = vocabulary<string>(Object.fromEntries(titles));
  }

  /** How many titles the likeliest header has. */
  likeness(rows: readonly SheetRow[]): number {
    return this.likeliest(rows)?.places.size ?? 0;
  }

  /** The one sheet that has the columns, and its header. */
  find(sheets: readonly Sheet[], wantedName?: string): { sheet: Sheet; header: Header } {
    const wanted = sheets.filter(
      ({ name }) => !wantedName || !name || folded(name) === folded(wantedName),
    );
    if (wanted.length === 0) refuseFile(`There is no such sheet, only ${namesOf(sheets)}.`);
    const found = wanted.flatMap((sheet) => {
      const header = this.likeliest(sheet.rows);
      return header ? [{ sheet, header }] : [];
    });
    const complete = found.filter(({ header }) => this.missingFrom(header).length === 0);
    if (complete.length > 1) {
      const names = namesOf(complete.map(({ sheet }) => sheet));
      refuseFile(`Several sheets have these columns: ${names}. Choose one with --sheet.`);
    }
    const [best = refuseFile("The file is empty.")] = complete.concat(
      found.toSorted((a, b) => b.header.places.size - a.header.places.size),
    );
    this.check(best.header);
    return best;
  }

  private likeliest(rows: readonly SheetRow[]): Header | undefined {
    return rows
      .slice(0, MAX_ROWS_ABOVE_HEADER + 1)
      .map((row) => this.asHeader(row))
      .toSorted((a, b) => b.places.size - a.places.size)[0];
  }

  private asHeader(row: SheetRow): Header {
    const places: Header["places"] = new Map();
    for (const [index, title] of row.cells.entries()) {
      const field = this.fieldOf(title.replace(HARMLESS_UNIT, ""));
      if (field) places.set(field, [...(places.get(field) ?? []).slice(0, 1), index]);
    }
    return { row, places };
  }

  private missingFrom({ places }: Header): string[] {
    return Object.entries(this.columns)
      .filter(([field, { required }]) => required && !places.has(field))
      .map(([, { titles }]) => quoted(titles[0] ?? ""));
  }

  private check(header: Header): void {
    const { row, places } = header;
    const missing = this.missingFrom(header);
    if (missing.length > 0) {
      refuseFile(`Row ${row.number}, taken for the header, has no column ${missing.join(" or ")}.`);
    }
    for (const indexes of places.values()) {
      const [first, second] = indexes.map((index) => quoted(row.cells[index] ?? ""));
      if (second) {
        refuseFile(`Row ${row.number}: columns ${first} and ${second} mean the same. Remove one.`);
      }
    }
  }
}

function namesOf(sheets: readonly Sheet[]): string {
  return sheets.map(({ name = "" }) => quoted(name)).join(", ");
}
