import type { ExportKind } from "../../../admin/wire/records";
import type { Action, Groups } from "../action";
import { file, id, month, SCOPE, text, word } from "../inputs";
import { download, importFile, printImport } from "../transfers";

const TABLE = {
  file: file("<file>", "CSV or .xlsx"),
  encoding: text("--encoding <name>", "utf-8, windows-1256 or utf-16 (default: utf-8)"),
  sheet: text("--sheet <name>", "the sheet to read, when several have the columns"),
};
const DATED = {
  ...TABLE,
  dateOrder: word("--date-order <order>", "dmy or mdy: how to read 03/04/2027"),
};
const MONTHLY = { ...DATED, month: month("--month <month>", "for a file with no month column") };

function importOf(
  kind: string,
  summary: string,
  example: string,
  inputs: Action["inputs"],
): Action {
  return {
    summary,
    example,
    route: `POST /imports/${kind}`,
    inputs: { ...inputs, dryRun: text("--dry-run", "check the file and count, but store nothing") },
    run: importFile,
    print: printImport,
  };
}

function exportOf(kind: ExportKind): Action {
  return {
    summary: `Export ${kind}.`,
    example: `--month 2026-10 --out ${kind}.csv`,
    route: `GET /exports/${kind}`,
    inputs: {
      ...SCOPE,
      out: text("--out <file>", "where to save it (default: standard output)"),
      language: word("--language <language>", "en or ar, for the column titles (default: en)"),
      separator: word("--separator <name>", "comma or semicolon (default: comma)"),
    },
    run: download,
  };
}

export const FILES: Groups = {
  import: {
    summary: "Import a file: all of it, or none.",
    actions: {
      vehicles: importOf("vehicles", "Columns: Plate, Type, Odometer.", "vehicles.csv", TABLE),
      drivers: importOf(
        "drivers",
        "Columns: Full name, Phone, and any of Language, Residency expiry, Licence expiry, Vehicle. New drivers' codes are shown this once.",
        "drivers.csv --sms",
        {
          ...DATED,
          sms: text("--sms", "also text each new code to its driver"),
          newCodes: text("--new-codes", "replace the codes that have not been used yet"),
        },
      ),
      payslips: importOf("payslips", "Columns: Phone, Month, Net pay.", "payslips.csv", MONTHLY),
      ratings: importOf(
        "ratings",
        "Columns: Phone, Month, Score, and Comment if wanted.",
        "ratings.csv",
        MONTHLY,
      ),
      zones: importOf(
        "zones",
        "Named Polygons or MultiPolygons. Each replaces the zone of its name.",
        "zones.geojson",
        {
          file: file("<file>", "GeoJSON"),
        },
      ),
    },
  },
  export: {
    summary: "Export records as CSV for Excel.",
    actions: {
      shifts: exportOf("shifts"),
      custody: exportOf("custody"),
      requests: exportOf("requests"),
      faults: exportOf("faults"),
      inspections: exportOf("inspections"),
    },
  },
  photos: {
    summary: "Fetch drivers' photos.",
    actions: {
      save: {
        summary: "Save a photo of an odometer, slip, receipt, inspection or fault.",
        example: "PHOTO_ID receipt.jpg",
        route: "GET /photos/:id",
        inputs: {
          id: id("<id>", "as its record shows it"),
          out: text("<file>", "where to save it"),
        },
        run: download,
      },
    },
  },
};
