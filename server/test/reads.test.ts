import { certificateSchema } from "@driver-shifts/domain/wire/career";
import { zoneSchema } from "@driver-shifts/domain/wire/zone";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { ratings } from "../src/database/schema/career";
import { assignments, maintenanceRecords, maintenanceRules } from "../src/database/schema/fleet";
import { custodyItems } from "../src/database/schema/records";
import { replaceZones } from "../src/fleet/zones";
import { CompanyActs } from "./support/company-acts";
import { expense, hoursAgo, shiftEnd, shiftStart, store, supply } from "./support/records";
import { testServer, type TestDriver } from "./support/test-server";

const server = testServer({ publicUrl: "https://shifts.example/" });
const company = new CompanyActs(server);
let driver: TestDriver;
beforeEach(async () => {
  driver = await server.addDriver();
});

const read = (path: string) => driver.ok("GET", path);
const add = (payload: { id: string }) => store(driver, "custodyItem", payload);

describe("a long list", () => {
  test("pages newest first, with no gap or double where times are equal", async () => {
    const times = [hoursAgo(1), hoursAgo(2)];
    for (let count = 0; count < 7; count += 1) await add(expense({ createdAt: times[count % 2] }));
    const whole = await read("/custody");
    expect(whole).toMatchObject(
      [0, 0, 0, 0, 1, 1, 1].map((index) => ({ createdAt: times[index] })),
    );
    expect(await read("/custody?limit=3")).toEqual(whole.slice(0, 3));
    expect(await read(`/custody?limit=3&before=${whole[2].id}`)).toEqual(whole.slice(3, 6));
    expect(await read(`/custody?before=${whole[6].id}`)).toEqual([]);
    expect(await read(`/custody?before=${times[0]}`)).toEqual(whole.slice(4));
  });

  test("refuses a page too large, and a place in somebody else's list", async () => {
    const { id } = await store(await server.addDriver(), "custodyItem", expense());
    expect((await driver.get(`/custody?before=${id}`)).status).toBe(404);
    expect((await driver.get("/shifts?limit=501")).body.message).toContain("500");
  });
});

test("the active shift heads the first page whatever its time, and no other", async () => {
  const ended = await store(driver, "shift", await shiftEnd(driver, await shiftStart(driver)));
  const active = await store(driver, "shift", await shiftStart(driver, { startAt: hoursAgo(900) }));
  expect(await read("/shifts")).toEqual([active, ended]);
  expect(await read("/shifts?limit=1")).toEqual([active]);
  expect(await read(`/shifts?before=${active.id}`)).toEqual([ended]);
  expect(await read(`/shifts?before=${ended.id}`)).toEqual([]);
});

test("custody can be read by kind", async () => {
  const [, bag] = [await add(expense()), await add(supply())];
  expect(await read("/custody?kind=supply")).toEqual([bag]);
});

test("the balance is cash issued, less cash returned and approved expenses", async () => {
  const cash = {
    driverId: driver.id,
    companyId: driver.companyId,
    kind: "cash",
    status: "approved",
    createdAt: new Date(),
  } as const;
  for (const direction of ["issued", "issued", "issued", "returned"] as const) {
    await server.database
      .insert(custodyItems)
      .values({ ...cash, id: randomUUID(), direction, amountFils: 999_999_999 });
  }
  await company.decide(custodyItems, (await add(expense({ amountKwd: "1.005" }))).id, "approved");
  await company.decide(custodyItems, (await add(expense({ amountKwd: "7" }))).id, "rejected");
  const pending = await add(expense({ amountKwd: "2.5" }));
  await add(supply());
  expect(await read("/custody/balance")).toEqual({
    issuedKwd: "2999999.997",
    returnedKwd: "999999.999",
    approvedExpensesKwd: "1.005",
    balanceKwd: "1999998.993",
    pendingExpenses: [{ id: pending.id, amountKwd: "2.500" }],
  });
});

test("the vehicle and its maintenance follow the assignment", async () => {
  const { companyId, vehicleId } = driver;
  const rule = { vehicleType: "car", task: "Oil change", everyKm: 5000, everyDays: null } as const;
  const done = { vehicleId, task: "Oil change", lastDoneKm: 7000, lastDoneAt: "2026-09-30" };
  await server.database.insert(maintenanceRules).values({ companyId, ...rule });
  await server.database.insert(maintenanceRecords).values(done);
  expect(await read("/vehicle")).toEqual({
    id: vehicleId,
    plate: expect.any(String),
    type: "car",
    currentOdometerKm: 12_000,
  });
  expect(await read("/maintenance-rules")).toEqual([rule]);
  expect(await read("/maintenance-records")).toEqual([done]);

  await server.database.delete(assignments);
  expect(await driver.get("/vehicle")).toMatchObject({ status: 200, text: "null", body: null });
  expect(await read("/maintenance-records")).toEqual([]);
});

test("zones keep the company's order", async () => {
  await company.setZone(driver);
  const [{ polygon }] = zoneSchema.array().parse(await read("/zones"));
  const zones = ["Salmiya", "Ahmadi", "Jahra"].map((name) => ({ name, nameAr: null, polygon }));
  await replaceZones(server.database, driver.companyId, zones);
  expect(await read("/zones")).toMatchObject(zones);
});

test("zones are sent again only when they have changed", async () => {
  await company.setZone(driver);
  const { headers } = await driver.get("/zones");
  expect(headers.get("cache-control")).toBe("private, no-cache");
  const held = { "if-none-match": headers.get("etag") ?? "" };
  expect(await driver.get("/zones", held)).toMatchObject({ status: 304, text: "" });
  await replaceZones(server.database, driver.companyId, []);
  expect(await driver.get("/zones", held)).toMatchObject({ status: 200, body: [] });
});

test("payslips and ratings come newest first", async () => {
  for (const month of ["2026-09", "2026-11", "2026-10"]) {
    await company.issuePayslip(driver, month);
    await server.database.insert(ratings).values({ driverId: driver.id, month, score: 4 });
  }
  const months = ["2026-11", "2026-10", "2026-09"];
  expect(await read("/payslips")).toMatchObject(
    months.map((month) => ({ month, netKwd: "325.750" })),
  );
  expect(await read("/ratings")).toEqual(months.map((month) => ({ month, score: 4, comment: "" })));
});

test("a certificate carries the address that confirms it", async () => {
  const { verificationCode } = await company.issueCertificate(driver);
  expect(
    certificateSchema
      .strict()
      .array()
      .parse(await read("/certificates")),
  ).toMatchObject([{ verificationUrl: `https://shifts.example/verify/${verificationCode}` }]);
});
