import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test, vi } from "vitest";
import { csvLines, plateCell, textCell } from "../../src/admin/exports/cells";
import { CsvExport } from "../../src/admin/exports/csv-export";
import { custodyItems } from "../../src/database/schema/records";
import { expense, fault, inspection, leave, shiftEnd, shiftStart, store } from "../support/records";
import { adminServer, openOffice } from "./office";

const server = adminServer();
const rowsOf = (csv: string) => parse<Record<string, string>>(csv, { bom: true, columns: true });

test("a month's shifts open in Excel with Arabic, Kuwait's time and the phone as text", async () => {
  const office = await openOffice(server);
  const driver = await office.addDriver({ fullName: "أحمد عبد الله", phone: "+96550001234" });
  const start = await shiftStart(driver, { startAt: "2026-09-30T21:30:00Z" });
  await store(driver, "shift", await shiftEnd(driver, start, { endAt: "2026-10-01T04:10:00Z" }));

  const { bytes, text, headers } = await office.get("/exports/shifts?month=2026-10");
  expect(bytes.subarray(0, 3).toString("hex")).toBe("efbbbf");
  expect(headers.get("x-row-count")).toBe("1");
  expect(rowsOf(text)).toMatchObject([
    {
      Driver: "أحمد عبد الله",
      Phone: "00965 5000 1234",
      Day: "2026-10-01",
      Start: "2026-10-01 00:30:00",
      End: "2026-10-01 07:10:00",
      "Distance (km)": "140",
      "Closing cash (KWD)": "31.005",
    },
  ]);
  expect(rowsOf((await office.get("/exports/shifts?month=2026-09")).text)).toEqual([]);
  const arabic = await office.get("/exports/shifts?language=ar&separator=semicolon");
  expect(arabic.text).toMatch(/^\ufeffالسائق;الهاتف;.*\r\nأحمد عبد الله;/);
});

test("no export has a cell that runs as a formula", async () => {
  const formula = '=HYPERLINK("x")';
  const office = await openOffice(server);
  const driver = await office.addDriver({ fullName: formula });
  await store(driver, "shift", await shiftStart(driver));
  await store(
    driver,
    "custodyItem",
    expense({ kind: "supply", itemName: formula, quantity: 1, note: formula }),
  );
  await store(driver, "faultReport", fault(driver, { description: formula }));
  await store(driver, "inspection", inspection(driver));
  const { id } = await store(driver, "request", leave({ reason: formula }));
  await office.ok("POST", `/requests/${id}/decision`, {
    status: "rejected",
    version: 1,
    note: formula,
  });
  for (const kind of ["shifts", "custody", "requests", "faults", "inspections"]) {
    const cells = rowsOf((await office.get(`/exports/${kind}`)).text).flatMap(Object.values);
    expect(cells).toContain(`'${formula}`);
    expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  }
});

test("nor does any text, whichever separator Excel splits it at", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'=+-@,;"\t\r\n a') }), (text) => {
      for (const piece of csvLines([[textCell(text)]]).split(/[,;\t\r\n]/)) {
        expect(piece).not.toMatch(/^"*[=+\-@]/);
      }
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test("only a plate that Excel would take for a date is marked", () => {
  expect(["10-2024", "12-34567"].map(plateCell)).toEqual(["\u200e10-2024", "12-34567"]);
});

test("records of the same moment come once each, across batches", async () => {
  const office = await openOffice(server);
  const { id: driverId, companyId } = await office.addDriver();
  const shared = { driverId, companyId, kind: "expense" as const, createdAt: new Date() };
  const ids = Array.from({ length: 2000 }, () => randomUUID());
  await server.database.insert(custodyItems).values(ids.map((id) => ({ id, ...shared })));
  expect(rowsOf((await office.get("/exports/custody")).text).map(({ Id }) => Id)).toEqual(
    ids.sort(),
  );
});

test("an export that fails half way breaks the connection, and cannot pass for a whole one", async () => {
  const office = await openOffice(server);
  const failing = vi.spyOn(CsvExport.prototype, "text").mockImplementation(async function* () {
    yield "Driver\r\n";
    await server.database.execute("select no_such_column");
  });
  onTestFinished(() => failing.mockRestore());
  await expect(office.ok("GET", "/exports/shifts")).rejects.toThrow();
  expect(server.logLines.join()).toContain("An export broke off");
});
