import { MAX_IMPORT_ROWS } from "../limits";
import { refuseFile } from "../problems";

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** A workbook's sheet or a CSV file, without its empty rows. */
export interface Sheet {
  /** A CSV file's sheet has none. */
  name?: string;
  rows: SheetRow[];
}

export function isFilled(cell: string): boolean {
  return /[^\s\p{Cf}]/u.test(cell);
}

export function refuseTooManyRows(): never {
  return refuseFile(`The file has more than ${MAX_IMPORT_ROWS} rows. Split it.`);
}
