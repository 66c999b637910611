import { beforeEach, describe, expect, test } from "vitest";
import { assignments } from "../../src/database/schema/fleet";
import { shifts } from "../../src/database/schema/shifts";
import { together } from "../support/client";
import { CompanyActs } from "../support/company-acts";
import { hoursAgo, shiftEnd, shiftStart, store } from "../support/records";
import { testServer, type TestDriver } from "../support/test-server";

const server = testServer();
const company = new CompanyActs(server);
let driver: TestDriver;
beforeEach(async () => {
  driver = await server.addDriver();
});

const start = async (fields = {}, who = driver) =>
  store(who, "shift", await shiftStart(who, fields));
const end = async (shift: { id: string }, fields = {}) =>
  store(driver, "shift", await shiftEnd(driver, shift, fields), "update");
const change = async (shift: { id: string }, fields: object) =>
  (await driver.sync("shift", "update", { ...shift, ...fields })).body;
const vehicleKm = async () => (await driver.ok("GET", "/vehicle")).currentOdometerKm;

describe("the zone check", () => {
  const NO_FIX = { startLat: null, startLng: null };

  test.each([
    [{ startInZone: true }, "inside", []],
    [{ startInZone: false }, "inside", ["zone_disputed"]],
    [{ startLat: 29.1 }, "outside", ["outside_zone"]],
    [
      { startLat: 29.1, startInZone: true, startZoneOutcome: "inside" },
      "outside",
      ["outside_zone", "zone_disputed"],
    ],
    [{ ...NO_FIX, startZoneOutcome: "denied" }, "denied", ["no_location"]],
    [NO_FIX, "unavailable", ["no_location"]],
    [
      { ...NO_FIX, startInZone: true, startZoneOutcome: "inside" },
      "unavailable",
      ["no_location", "zone_disputed"],
    ],
    [
      { startInZone: true, startMocked: true, startAccuracyM: 500 },
      "inside",
      ["mocked_location", "poor_accuracy"],
    ],
  ])("of %j is %s", async (fields, startZoneOutcome, flags) => {
    await company.setZone(driver);
    const startInZone = startZoneOutcome === "inside";
    expect(await start(fields)).toMatchObject({ startZoneOutcome, startInZone, flags });
  });

  test("says so when the company has no zones, and takes no flag or status from the phone", async () => {
    const shift = await start({ flags: ["clock_off"], status: "closed" });
    expect(shift).toMatchObject({ startZoneOutcome: "no_zones", flags: [], status: "active" });
  });

  test("follows a change of zones at once", async () => {
    await company.setZone(driver);
    const shift = await start({ startInZone: true });
    await company.setZone(driver, "Jahra", 47.6);
    expect(await end(shift, { endInZone: false })).toMatchObject({
      startZone: { name: "Salmiya", nameAr: "السالمية" },
      endZone: null,
      endInZone: false,
      flags: ["outside_zone"],
    });
    await company.setZone(driver, "Hawally");
    const next = await start({ startAt: hoursAgo(0), startOdometerKm: 12_140 });
    expect(next.startZone.name).toBe("Hawally");
  });
});

describe("the clock", () => {
  test.each([
    [{ sentAt: 0.05, startAt: 200 }, []],
    [{ sentAt: 0.1, startAt: 1 }, ["clock_off"]],
    [{ sentAt: -0.1, startAt: 1 }, ["clock_off"]],
    [{ sentAt: 0, startAt: -0.1 }, ["clock_off"]],
  ])("at %j hours ago gives the flags %j", async ({ sentAt, startAt }, flags) => {
    const shift = await shiftStart(driver, { startAt: hoursAgo(startAt) });
    const { body } = await driver.sync("shift", "create", shift, { sentAt: hoursAgo(sentAt) });
    expect(body.record.flags).toEqual(flags);
  });

  test("set back during a shift leaves it kept and flagged", async () => {
    expect(await end(await start(), { endAt: hoursAgo(11) })).toMatchObject({
      status: "closed",
      flags: ["clock_off"],
    });
  });

  test("of any zone reads back as the same instant", async () => {
    await start({ startAt: "2026-10-05T21:00:00+05:30" });
    expect(await driver.ok("GET", "/shifts")).toMatchObject([
      { startAt: "2026-10-05T15:30:00.000Z" },
    ]);
  });
});

describe("the odometer", () => {
  test("of the vehicle follows the start and the end", async () => {
    const shift = await start({ startOdometerKm: 12_010 });
    expect(await vehicleKm()).toBe(12_010);
    await end(shift);
    expect(await vehicleKm()).toBe(12_140);
  });

  test("of a shared vehicle is not lowered by a late shift, which is kept and flagged", async () => {
    const colleague = await server.addDriver({ companyId: driver.companyId });
    await start({ vehicleId: driver.vehicleId, startOdometerKm: 12_500 }, colleague);
    const late = await end(await start({ startFloorKm: 12_000 }));
    expect(late).toMatchObject({ startFloorKm: 12_000, flags: ["odometer_behind"] });
    expect(await vehicleKm()).toBe(12_500);
  });

  test.each([
    [13_000, [], 13_000],
    [13_001, ["odometer_jump"], 12_000],
  ])("at an end of %i km gives the flags %j", async (endOdometerKm, flags, km) => {
    expect((await end(await start(), { endOdometerKm })).flags).toEqual(flags);
    expect(await vehicleKm()).toBe(km);
  });

  test("cannot end below the start", async () => {
    const shift = await start();
    const report = await shiftEnd(driver, shift, { endOdometerKm: 11_999 });
    expect(await change(report, {})).toMatchObject({ code: "odometer_below_start", record: shift });
  });
});

describe("a start reading", () => {
  test("that jumped can be corrected, not below the floor, and keeps both values", async () => {
    const shift = await start({ startOdometerKm: 120_100, startFloorKm: 120_000 });
    expect(await vehicleKm()).toBe(12_000);
    expect((await change(shift, { startOdometerKm: 11_999 })).code).toBe("odometer_below_floor");
    expect((await change(shift, { startOdometerKm: 12_010 })).record).toMatchObject({
      startOdometerKm: 12_010,
      originalStartOdometerKm: 120_100,
      flags: ["odometer_jump"],
    });
    expect(await vehicleKm()).toBe(12_010);
  });

  test("that did not jump is locked, like the rest of the start", async () => {
    const shift = await start();
    for (const fields of [{ startOdometerKm: 12_001 }, { startCashKwd: "0.000" }]) {
      expect(await change(shift, fields)).toMatchObject({ code: "start_locked", record: shift });
    }
  });

  test("that the company corrected stands, and the end report is still kept", async () => {
    const shift = await start({ startOdometerKm: 120_000 });
    await server.database
      .update(shifts)
      .set({ startOdometerKm: 12_000, odometerReviewedAt: new Date() });
    expect((await change(shift, { startOdometerKm: 12_050 })).code).toBe("start_locked");
    expect(await end(shift, { startOdometerKm: 12_050 })).toMatchObject({
      startOdometerKm: 12_000,
      endOdometerKm: 12_140,
    });
  });

  test("corrected on one phone is not undone by the other's end report", async () => {
    const shift = await start({ startOdometerKm: 120_000 });
    await change(shift, { startOdometerKm: 12_000 });
    expect(await end(shift, { endOdometerKm: 120_140 })).toMatchObject({
      status: "closed",
      startOdometerKm: 12_000,
    });
    expect(await vehicleKm()).toBe(12_000);
  });
});

describe("an end report", () => {
  test("stays with its vehicle when another has been assigned", async () => {
    const shift = await start();
    const { vehicleId } = await server.invite({ companyId: driver.companyId });
    await server.database.update(assignments).set({ vehicleId });
    expect((await end(shift, { vehicleId })).vehicleId).toBe(driver.vehicleId);
    expect(await vehicleKm()).toBe(12_000);
  });

  test("makes the shift read-only", async () => {
    const record = await end(await start());
    for (const fields of [
      { orderCount: 99 },
      { endOdometerKm: 12_141 },
      { startCashKwd: "1.000" },
    ]) {
      expect(await change(record, fields)).toMatchObject({ code: "shift_closed", record });
    }
    expect((await change(record, {})).code).toBe("already_stored");
    expect((await driver.sync("shift", "delete", record)).status).toBe(422);
  });
});

describe("shifts from two phones", () => {
  const flags = ["overlapping_shift"];

  test.each([
    [9, 8],
    [8, 9],
  ])("started %i and %i hours ago leave the later one active", async (...hours) => {
    for (const ago of hours) await start({ startAt: hoursAgo(ago) });
    const [later, earlier] = await driver.ok("GET", "/shifts");
    expect(later).toMatchObject({ status: "active", flags });
    expect(earlier).toMatchObject({ status: "closed", endAt: null, flags });
    expect(await end(earlier)).toMatchObject({ orderCount: 14, flags });
    expect((await driver.ok("GET", "/shifts"))[0]).toEqual(later);
  });

  test("that arrive at the same instant are all kept, with one active", async () => {
    const starts = await Promise.all(
      [1, 2, 3, 4, 5, 6].map((ago) => shiftStart(driver, { startAt: hoursAgo(ago) })),
    );
    expect(await together(6, (index) => driver.sync("shift", "create", starts[index]))).toEqual({
      200: 6,
    });
    expect(await driver.ok("GET", "/shifts")).toMatchObject(
      starts.map(({ id }, index) => ({ id, flags, status: index === 0 ? "active" : "closed" })),
    );
  });

  test("are flagged when one starts within another that has ended", async () => {
    await end(await start());
    await start({ startAt: hoursAgo(5), startOdometerKm: 12_140 });
    expect(await driver.ok("GET", "/shifts")).toMatchObject([
      { status: "active", flags },
      { flags },
    ]);
  });

  test("are not flagged when one follows the other", async () => {
    const { endAt } = await end(await start());
    await start({ startAt: endAt, startOdometerKm: 12_140 });
    expect(await driver.ok("GET", "/shifts")).toMatchObject([{ flags: [] }, { flags: [] }]);
  });
});
