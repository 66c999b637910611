import { MAX_TEXT_LENGTH } from "@driver-shifts/domain/limits";
import { strFromU8, unzipSync, zipSync, type Unzipped } from "fflate";
import readXlsxFile, { type Row } from "read-excel-file/universal";
import { MAX_UNPACKED_BYTES, MAX_WORKBOOK_CELLS, MAX_WORKBOOK_PARTS, MEGABYTE } from "../limits";
import { ImportRefused, refuseFile } from "../problems";
import { isFilled, type Sheet } from "./sheet";

/** The digits that Excel itself keeps, so that 0.1 + 0.2 reads as it is shown. */
const EXCEL_PRECISION = 15;
/** An empty row takes about as much memory as this many cells. */
const MIN_ROW_WIDTH = 8;
const ROW_OR_CELL_TAG = /<(?:[\w.-]+:)?(?:row|c)\s(?:"[^"]*"|'[^']*'|[^<>"'])*/g;
const ADDRESS = /[\s:"']r\s*=\s*["']([A-Z]*)([^"']*)/g;

/** The second signature is that of an .xls file or one with a password, which get the workbook's advice. */
export function isWorkbook(bytes: Uint8Array): boolean {
  return ["PK\x03\x04", "\xd0\xcf\x11\xe0"].includes(strFromU8(bytes.subarray(0, 4), true));
}

/** fflate gives a part no more than the size that it declares, so the declared sizes can be trusted. */
function unpack(bytes: Uint8Array): Unzipped {
  let parts = 0;
  let unpacked = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      const isNeeded = /\.xml(\.rels)?$/.test(name);
      parts += 1;
      if (isNeeded) unpacked += Math.max(size, originalSize);
      if (parts > MAX_WORKBOOK_PARTS || unpacked > MAX_UNPACKED_BYTES) {
        refuseFile(
          `The workbook unpacks to more than ${MAX_UNPACKED_BYTES / MEGABYTE} MB or ${MAX_WORKBOOK_PARTS} parts. Save the one sheet as CSV UTF-8.`,
        );
      }
      return isNeeded;
    },
  });
}

/** The reader fills in every cell up to the farthest, so one stray value could take gigabytes. */
function cellsSpanned(xml: Uint8Array): number {
  let rows = 0;
  let columns = MIN_ROW_WIDTH;
  for (const [tag] of strFromU8(xml).matchAll(ROW_OR_CELL_TAG)) {
    for (const [, letters = "", digits] of tag.matchAll(ADDRESS)) {
      rows = Math.max(rows, Number(digits));
      if (tag.endsWith("/")) continue;
      const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
      columns = Math.max(columns, column);
    }
  }
  return rows * columns;
}

function cellText(value: Row[number]): string {
  if (typeof value === "number") return String(Number(value.toPrecision(EXCEL_PRECISION)));
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Every cell can point at one huge string. What is left of it is still too long to be taken.
  return String(value ?? "").slice(0, 2 * MAX_TEXT_LENGTH);
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    const cells = Object.values(parts).reduce((sum, xml) => sum + cellsSpanned(xml), 0);
    if (!(cells <= MAX_WORKBOOK_CELLS)) {
      refuseFile(
        `The workbook spans more than ${MAX_WORKBOOK_CELLS} cells. Copy the table alone into a new one.`,
      );
    }
    // Packed again, so that the reader sees only what was measured.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }), { trim: false });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((values, index) => {
        const cells = values.map(cellText);
        return cells.some(isFilled) ? [{ number: index + 1, cells }] : [];
      }),
    }));
  } catch (error) {
    if (error instanceof ImportRefused) throw error;
    return refuseFile(
      "The file is damaged, has a password, or is in another format, such as .xls. Save it again as .xlsx.",
    );
  }
}
