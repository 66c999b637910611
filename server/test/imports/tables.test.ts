import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import writeXlsxFile, { type SheetData } from "write-excel-file/node";
import { driverLayout, payslipLayout, type Register } from "../../src/imports/layouts";
import { MAX_IMPORT_ROWS, MAX_UNPACKED_BYTES } from "../../src/imports/limits";
import { readTable } from "../../src/imports/tables/table";

const REGISTER: Register = {
  driversByPhone: new Map([
    ["+96550001234", { id: "ahmad", endedAt: null }],
    ["+96560001235", { id: "ravi", endedAt: null }],
  ]),
  replacedPhones: new Set(),
  vehiclesByPlate: new Map(),
};
const HEADER = "Phone,Month,Net pay\n";
const ROWS = "50001234,2026-10,1325.750\n60001235,2026-10,210.5\n";
const CLEAN = [
  { driverId: "ahmad", month: "2026-10", netFils: 1_325_750 },
  { driverId: "ravi", month: "2026-10", netFils: 210_500 },
];

async function payslips(file: string | Uint8Array, sheet?: string) {
  return (await readTable(Buffer.from(file), payslipLayout(REGISTER), { sheet })).items;
}

describe("CSV", () => {
  test.each([
    ["a byte order mark and Windows line ends", `\ufeff${HEADER}${ROWS}`.replaceAll("\n", "\r\n")],
    [
      "semicolons under a title with commas",
      `Pay, October, 2026\n\n${(HEADER + ROWS).replaceAll(",", ";")}`,
    ],
    ["tabs", (HEADER + ROWS).replaceAll(",", "\t")],
    ["a line that names the separator", `sep=,\n${HEADER}${ROWS}`],
    ["empty rows and a total", `${HEADER}\n  \n${ROWS},,\nTotal,,1536.250\n,,\n`],
    [
      "other titles, order and columns",
      'NET (KWD) , Name, mobile no., month\n"1,325.75", "A, B", 5000 1234, Oct-26\n210.500, R, +965 6000 1235, 10/2026',
    ],
    [
      "Arabic titles and digits",
      "رقم الهاتف;الشهر;صافى الراتب\n٥٠٠٠١٢٣٤;أكتوبر ٢٠٢٦;١٣٢٥٫٧٥٠\n٦٠٠٠١٢٣٥;٢٠٢٦/١٠;٢١٠,٥",
    ],
  ])("a file with %s gives the clean result", async (_, file) => {
    expect(await payslips(file)).toEqual(CLEAN);
  });

  test.each([
    [
      "windows-1256",
      Buffer.concat([
        Buffer.from("d1dee320c7e1e5c7cadd2cc7e1d4e5d12cd5c7dded20c7e1d1c7cac80a", "hex"),
        Buffer.from(ROWS),
      ]),
    ],
    ["utf-16", Buffer.from(`\ufeffرقم الهاتف,الشهر,صافي الراتب\n${ROWS}`, "utf16le")],
  ] as const)(
    "Arabic titles in %s are read once that encoding is named",
    async (encoding, file) => {
      await expect(payslips(file)).rejects.toThrow(encoding);
      expect((await readTable(file, payslipLayout(REGISTER), { encoding })).items).toEqual(CLEAN);
    },
  );

  test("every problem is listed, by the row and column that a spreadsheet shows", async () => {
    const file = `"Two\nlines"\n\n${HEADER}50001234,2026-10,"325,750"\n,,\n99009900,2026-10,\n5000 1234,Oct 2026,1`;
    await expect(payslips(file)).rejects.toMatchObject({
      problems: [
        { row: 4, column: "Net pay", message: expect.stringContaining('"325,750" is ambiguous') },
        { row: 6, column: "Phone", message: expect.stringContaining("none of the company's") },
        { row: 6, column: "Net pay", message: 'Row 6, column "Net pay": the value is missing.' },
        { row: 7, column: "Phone", message: expect.stringContaining("repeats row 4") },
      ],
    });
  });

  test.each([
    ["Row 2 has more cells", `${HEADER}50001234,2026-10,1,325.750`],
    ["Row 2 has more cells", "Phone,Month,Net,Notes\n50001234,2026-10,1,325.750,"],
    ["Row 3 has a quotation mark", `${HEADER}50001234,2026-10,1\n"60001235,2026-10,2`],
    ['has no column "Net pay"', `Phone,Month,Net (fils)\n${ROWS}`],
    ['"Net" and "Net pay" mean the same', `Phone,Month,Net,Net pay\n${ROWS}`],
    ["no rows under its header", HEADER],
    ["The file is empty", ""],
    ['save it as "CSV UTF-8"', Buffer.from([0xc7, 0xe1, 0xe5, 0xc7, 0xca, 0xdd])],
    ["such as .xls", Buffer.from("d0cf11e0a1b11ae1", "hex")],
    ["more than 50000 characters", HEADER + "a".repeat(60_000)],
    ["more than 16384 columns", HEADER + ",a".repeat(20_000)],
    ["more than 5000000 cells", `${",".repeat(5_000_001)}a`],
    ["more than 100000 rows", HEADER + "1,2,3\n".repeat(MAX_IMPORT_ROWS + 1)],
    ["Only the first 100 problems", HEADER + "1,2,3\n".repeat(200)],
  ])("refuses with: %s", async (cause, file) => {
    await expect(payslips(file)).rejects.toThrow(cause);
  });

  test("a doubtful date follows the file's other dates, or the order given", async () => {
    const licence = async (rows: string, dateOrder?: "mdy") => {
      const file = Buffer.from(`Name,Phone,Licence expiry\nA,50001234,03/04/2027\n${rows}`);
      return (await readTable(file, driverLayout(REGISTER), { dateOrder })).items[0]?.licenceExpiry;
    };
    await expect(licence("")).rejects.toThrow(
      'Row 2, column "Licence expiry": "03/04/2027" is ambiguous',
    );
    expect(await licence("R,60001235,25/04/2027")).toBe("2027-04-03");
    expect(await licence("", "mdy")).toBe("2027-03-04");
  });

  test("a month given beside the file fills a missing column, and must agree with one that is there", async () => {
    const read = (file: string, month: string) =>
      readTable(Buffer.from(file), payslipLayout(REGISTER, month));
    expect((await read(`Phone,Net\n${ROWS.replaceAll(",2026-10", "")}`, "2026-10")).items).toEqual(
      CLEAN,
    );
    await expect(read(HEADER + ROWS, "2026-11")).rejects.toThrow('"2026-10" is not 2026-11');
  });
});

describe("xlsx", () => {
  const october = { value: new Date("2026-10-01"), format: "mmm-yy" };
  const PAY: SheetData = [
    ["October's pay"],
    [],
    ["Phone", "Month", "Net pay"],
    [50001234, october, 1325.7500000000002],
    [96560001235, october, "210.500"],
  ];
  const workbook = (sheets: Record<string, SheetData>) =>
    writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

  async function withMoreRows(xml: string) {
    const parts = unzipSync(await workbook({ Pay: PAY }));
    const path = "xl/worksheets/sheet1.xml";
    parts[path] = strToU8(strFromU8(parts[path]!).replace("</sheetData>", `${xml}</sheetData>`));
    return zipSync(parts, { level: 1 });
  }

  test("the sheet that has the columns is read, with its numbers and dates as shown", async () => {
    expect(await payslips(await workbook({ Notes: [["Hello"]], Pay: PAY }))).toEqual(CLEAN);
  });

  test("two such sheets need a choice", async () => {
    const file = await workbook({ Draft: PAY.slice(0, 4), Final: PAY });
    await expect(payslips(file)).rejects.toThrow('"Draft", "Final". Choose one with --sheet');
    expect(await payslips(file, "final")).toEqual(CLEAN);
  });

  test("formatting in the sheet's last corner does no harm", async () => {
    const file = await withMoreRows('<row r="1048576"><c r="XFD1048576" s="0"/></row>');
    expect(await payslips(file)).toEqual(CLEAN);
  });

  test.each([
    ["spans more than", () => '<row r="99999"><c r="XFD99999"><v>1</v></c></row>'],
    ["spans more than", () => '<row r="2e9"/>'],
    ["spans more than", () => '<row r="9"><c r="&#90;ZZZZZZ9"><v>1</v></c></row>'],
    ["unpacks to more than 64 MB", () => " ".repeat(MAX_UNPACKED_BYTES)],
  ])("a small file that would fill the memory is refused: %s", async (cause, xml) => {
    await expect(payslips(await withMoreRows(xml()))).rejects.toThrow(cause);
  });

  test("half a workbook is called damaged", async () => {
    await expect(payslips((await workbook({ Pay: PAY })).subarray(0, 900))).rejects.toThrow(
      "damaged",
    );
  });
});
