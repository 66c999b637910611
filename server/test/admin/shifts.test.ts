import { beforeEach, describe, expect, test } from "vitest";
import { somePhoto } from "../support/client";
import { inspection, shiftEnd, shiftStart, store } from "../support/records";
import type { TestDriver } from "../support/test-server";
import { adminServer, openOffice, type Office } from "./office";

const server = adminServer();
let office: Office;
let driver: TestDriver;

beforeEach(async () => {
  office = await openOffice(server);
  driver = await office.addDriver();
});

async function work(start = {}, end = {}, by = driver) {
  return store(by, "shift", await shiftEnd(by, await shiftStart(by, start), end));
}

test("shifts are listed by Kuwait's day and month, by driver and by flag", async () => {
  const colleague = await office.addDriver();
  const late = await work({ startAt: "2026-10-31T20:59:59Z" }, { endAt: "2026-11-01T03:00:00Z" });
  const early = await work({ startAt: "2026-10-31T21:00:00Z", startMocked: true }, {}, colleague);
  const ids = async (query: string) =>
    (await office.list(`/shifts?${query}`)).map(({ id }: { id: string }) => id);
  expect(await ids("day=2026-11-01")).toEqual([early.id]);
  expect(await ids("month=2026-10")).toEqual([late.id]);
  expect(await ids("from=2026-10-31&to=2026-11-01")).toEqual([early.id, late.id]);
  expect(await ids(`before=${early.id}`)).toEqual([late.id]);
  expect(await ids(`driverId=${driver.id}`)).toEqual([late.id]);
  expect(await ids("flag=mocked_location")).toEqual([early.id]);
});

test.each(["dya=2026-10-01", "from=2026-10-02&to=2026-10-01", "month=0000-01", "month=9999-12"])(
  "the filter %s is refused, and not passed over",
  async (query) => expect((await office.get(`/shifts?${query}`)).status).toBe(422),
);

test("the office sees a shift's photo, and what an inspection failed", async () => {
  const photo = somePhoto();
  await work({ startPhotoId: await driver.upload("odometer", photo) });
  const [{ startPhotoId }] = await office.list("/shifts");
  const { bytes, headers } = await office.get(`/photos/${startPhotoId}`);
  expect(bytes).toEqual(photo);
  expect(headers.get("content-disposition")).toBe(`attachment; filename="${startPhotoId}.jpeg"`);

  const items = [
    { code: "tyres", ok: true },
    { code: "horn", ok: false },
  ];
  await store(driver, "inspection", inspection(driver, { items }));
  expect(await office.list("/inspections")).toMatchObject([{ failed: ["horn"] }]);
});

describe("odometer", () => {
  const vehicleKm = async () => (await driver.ok("GET", "/vehicle")).currentOdometerKm;
  const review = async (id: string, how: string, body: object) =>
    (await office.post(`/shifts/${id}/odometer/${how}`, body)).body;

  test("accepting a jump raises the vehicle, but only to the reading that was seen", async () => {
    const { id } = await work({}, { endOdometerKm: 13_500 });
    expect((await review(id, "acceptance", { odometerKm: 12_000 })).code).toBe("changed_meanwhile");
    expect(await vehicleKm()).toBe(12_000);
    expect((await review(id, "acceptance", { odometerKm: 13_500 })).flags).toContain(
      "odometer_jump",
    );
    expect(await vehicleKm()).toBe(13_500);
  });

  test("a correction keeps the driver's reading, and takes back what the vehicle got from it", async () => {
    const { id } = await work({}, { endOdometerKm: 12_940 });
    await review(id, "correction", { endOdometerKm: 12_150 });
    expect(await review(id, "correction", { endOdometerKm: 12_140 })).toMatchObject({
      distanceKm: 140,
      reportedStartKm: null,
      reportedEndKm: 12_940,
      odometerReviewedAt: expect.any(String),
    });
    expect(await vehicleKm()).toBe(12_140);
    expect((await review(id, "correction", { startOdometerKm: 12_141 })).code).toBe(
      "odometer_below_start",
    );
  });

  test("correcting an old shift leaves the vehicle's later reading alone", async () => {
    const { id } = await work();
    await office.ok("PATCH", `/vehicles/${driver.vehicleId}`, { currentOdometerKm: 12_600 });
    await review(id, "correction", { endOdometerKm: 12_100 });
    expect(await vehicleKm()).toBe(12_600);
  });

  test("a corrected start wins over the one in the phone's end report", async () => {
    const start = await shiftStart(driver, { startOdometerKm: 12_100 });
    await store(driver, "shift", start);
    expect((await review(start.id, "correction", { endOdometerKm: 12_200 })).code).toBe(
      "shift_not_ended",
    );
    await review(start.id, "correction", { startOdometerKm: 12_010 });
    await store(driver, "shift", await shiftEnd(driver, start), "update");
    expect(await office.list(`/shifts/${start.id}`)).toMatchObject({
      distanceKm: 130,
      reportedStartKm: 12_100,
    });
  });
});

test("work done cannot be recorded far above the vehicle's reading", async () => {
  const work = { vehicleId: driver.vehicleId, task: "Oil change", lastDoneKm: 120_000 };
  expect((await office.call("PUT", "/maintenance-records", work)).body.field).toBe("lastDoneKm");
});

test("a rule and its work done match, whichever came first and in whatever case", async () => {
  const rule = { vehicleType: "car", task: "OIL  CHANGE", everyKm: 4000 };
  await office.ok("PUT", "/maintenance-records", {
    vehicleId: driver.vehicleId,
    task: "Oil change",
  });
  await office.ok("PUT", "/maintenance-rules", rule);
  await office.ok("PUT", "/maintenance-rules", { ...rule, task: "oil change", everyKm: 5000 });
  expect(await driver.ok("GET", "/maintenance-rules")).toMatchObject([
    { task: "Oil change", everyKm: 5000 },
  ]);
  expect(await driver.ok("GET", "/maintenance-records")).toMatchObject([
    { task: "Oil change", lastDoneKm: 12_000 },
  ]);
  await office.ok("DELETE", "/maintenance-rules?vehicleType=car&task=oil+Change");
  expect(await driver.ok("GET", "/maintenance-rules")).toEqual([]);
});
