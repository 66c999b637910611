import { DAY_MS, HOUR_MS, kuwaitDay, startOfKuwaitDay } from "@driver-shifts/domain/calendar";
import { DEFAULT_PAGE_SIZE } from "@driver-shifts/domain/limits";
import { describe, expect, test } from "vitest";
import { onServer, phoneOf, scene, server } from "./support/scene";

test("several shifts in a row offline each have the right floor, and arrive unflagged", async () => {
  const { phone } = await scene();
  phone.goOffline();
  phone.clock.jump(-3 * DAY_MS);
  for (const km of [12_000, 12_140, 12_280]) {
    expect(phone.floorKm).toBe(km);
    await phone.startShift(km);
    await phone.wait(DAY_MS);
    await phone.launch();
    await phone.endShift(km + 140);
  }
  await phone.goOnline();
  expect(await onServer("shifts")).toMatchObject(
    Array(3).fill({ distanceKm: 140, startInZone: true, endInZone: true, flags: [] }),
  );
  expect(phone.floorKm).toBe(12_420);
});

test("a night shift is Active across midnight and a restart, and another may follow", async () => {
  const { phone } = await scene();
  phone.clock.jump(startOfKuwaitDay(kuwaitDay(phone.now)) + 18.5 * HOUR_MS - phone.clock.now());
  await phone.startShift(12_000);
  await phone.wait(12.5 * HOUR_MS);
  await phone.launch();
  expect(phone.day.name).toBe("active");
  await phone.endShift(12_140);
  await phone.wait(7 * HOUR_MS);
  expect(phone.day.name).toBe("closed");
  await phone.startShift();
  await phone.settle();
  expect(await onServer("shifts")).toMatchObject([{ status: "active" }, { distanceKm: 140 }]);
});

describe("the state and the floor", () => {
  test("hold when the signal goes right after each acknowledgement", async () => {
    const { phone } = await scene();
    phone.network.mishapFor = ({ method }) => (method === "GET" ? "lost_request" : undefined);
    await phone.startShift(12_010);
    await phone.settle();
    await phone.launch();
    expect([phone.entries, phone.day.name, phone.floorKm]).toEqual([[], "active", 12_010]);
    await phone.endShift(12_150);
    await phone.settle();
    await phone.launch();
    expect([phone.entries, phone.day.name, phone.floorKm]).toEqual([[], "closed", 12_150]);
  });

  test("hold when an older read lands after the acknowledgement", async () => {
    const { phone } = await scene();
    phone.network.strike("/", "slow_reply");
    await phone.goOnline();
    phone.network.mishapFor = ({ method }) => (method === "GET" ? "lost_request" : undefined);
    await phone.startShift(12_010);
    await phone.settle();
    phone.network.releaseReplies();
    await phone.settle();
    expect([phone.entries, phone.day.name, phone.floorKm]).toEqual([[], "active", 12_010]);
    await phone.launch();
    expect([phone.day.name, phone.floorKm]).toEqual(["active", 12_010]);
  });

  test("hold for a shift that a clock weeks behind puts past the first page", async () => {
    const { phone } = await scene();
    phone.goOffline();
    for (let count = 0; count < DEFAULT_PAGE_SIZE; count += 1) {
      await phone.startShift();
      await phone.endShift(phone.floorKm + 10);
    }
    await phone.goOnline();
    phone.clock.jump(-40 * DAY_MS);
    const id = await phone.startShift();
    phone.onRest = () => expect(phone.day).toMatchObject({ name: "active", shift: { id } });
    await phone.settle();
    expect(phone.entries).toEqual([]);
    expect(phone.list("shifts")).toHaveLength(DEFAULT_PAGE_SIZE);
  });
});

test("a shift that ends before it starts, by the clock, is kept and flagged", async () => {
  const { phone } = await scene();
  await phone.startShift();
  phone.clock.jump(-2 * HOUR_MS);
  await phone.endShift(12_050);
  await phone.settle();
  expect(phone.list("shifts")).toMatchObject([
    { syncState: "synced", record: { status: "closed", flags: ["clock_off"] } },
  ]);
});

test("a reinstall adopts the active shift, and ends it without its photo", async () => {
  const { phone, driver } = await scene();
  const id = await phone.startShift(12_010);
  await phone.settle();
  phone.disk.values.clear();
  phone.disk.documents.clear();
  await phone.launch();
  // The keychain outlives an uninstall, but its session is not taken up.
  expect([phone.session.workspace, phone.disk.secret]).toEqual([null, null]);

  await phone.signIn(driver);
  await phone.settle();
  await phone.endShift(12_100);
  await phone.settle();
  expect(await onServer("shifts")).toMatchObject([{ id, distanceKm: 90, flags: [] }]);
});

describe("one driver on two phones", () => {
  test("starts a shift on each offline: both are kept and flagged, and one is active", async () => {
    const { phone, driver } = await scene();
    const other = await phoneOf(driver);
    other.clock.jump(1000);
    for (const each of [phone, other]) {
      each.goOffline();
      await each.startShift();
    }
    for (const each of [other, phone, other]) await each.goOnline();
    const flags = ["overlapping_shift"];
    expect(await onServer("shifts")).toMatchObject([
      { status: "active", flags },
      { status: "closed", flags },
    ]);
    expect(phone.records("shifts")).toEqual(other.records("shifts"));
  });

  test("ends on one a shift whose start is only then acknowledged on the other", async () => {
    const { phone, driver } = await scene();
    phone.network.strike("/sync", "slow_reply");
    await phone.startShift();
    await phone.settle();
    const other = await phoneOf(driver);
    await other.endShift(12_100);
    await other.settle();
    await phone.goOnline();
    phone.onRest = () => expect(phone.day.name).toBe("closed");
    phone.network.releaseReplies();
    await phone.settle();
    expect(phone.entries).toEqual([]);
  });

  test("ends a shift on both: the second report is refused, and later shifts still go", async () => {
    const { phone, driver } = await scene();
    await phone.startShift();
    await phone.settle();
    phone.goOffline();
    const other = await phoneOf(driver);
    await other.endShift(12_100);
    await other.settle();
    await phone.endShift(12_105);
    await phone.startShift();
    await phone.goOnline();
    expect(phone.entries).toMatchObject([{ state: "refused", reason: "shift_closed" }]);
    const expected = [{ status: "active" }, { endOdometerKm: 12_100 }];
    expect(phone.records("shifts")).toMatchObject(expected);
    expect(await onServer("shifts")).toMatchObject(expected);
  });
});

test("a shift on a shared vehicle that has since gone further is kept and flagged", async () => {
  const { phone, colleague } = await scene({ sharedVehicle: true });
  phone.goOffline();
  await phone.startShift(12_000);
  await phone.endShift(12_080);
  const other = await phoneOf(colleague);
  await other.startShift(12_080);
  await other.endShift(12_200);
  await other.settle();
  await phone.goOnline();
  expect(phone.list("shifts")).toMatchObject([
    { syncState: "synced", record: { endOdometerKm: 12_080, flags: ["odometer_behind"] } },
  ]);
  expect(phone.floorKm).toBe(12_200);
});

test.for([true, false])("a mistyped odometer locks nothing (online: %s)", async (online) => {
  const { phone } = await scene();
  phone.network.online = online;
  await phone.startShift(120_100);
  await phone.settle();
  expect(phone.floorKm).toBe(12_000);
  await phone.correctStart(12_010);
  await phone.endShift(121_000);
  await phone.settle();
  expect(phone.floorKm).toBe(12_010);
  await phone.goOnline();
  expect(phone.floorKm).toBe(12_010);
  expect(await onServer("shifts")).toMatchObject([
    { startOdometerKm: 12_010, originalStartOdometerKm: 120_100, flags: ["odometer_jump"] },
  ]);
});

test("a change of vehicle leaves the active shift with the old one", async () => {
  const { phone, driver } = await scene();
  await phone.startShift();
  await phone.settle();
  const van = { plate: "30-11111", type: "van", currentOdometerKm: 11_900 };
  const { id: vehicleId } = await server.admin<{ id: string }>("POST", "/vehicles", van);
  await server.admin("PATCH", `/drivers/${driver.driverId}`, { vehicleId });
  await phone.goOnline();
  phone.onRest = () => expect(phone.vehicle).toMatchObject(van);
  await phone.endShift(12_100);
  await phone.settle();
  expect(await onServer("shifts")).toMatchObject([
    { vehicleId: driver.vehicleId, distanceKm: 100 },
  ]);
});
