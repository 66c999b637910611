import { HOUR_MS } from "@driver-shifts/domain/calendar";
import { expect, test } from "vitest";
import { StandInModule } from "../src/stand-in/stand-in.module";
import { together } from "./support/client";
import { expense } from "./support/records";
import { testServer } from "./support/test-server";

const server = testServer({ modules: [StandInModule] });

const steer = (method: string, route: string, body?: object) =>
  server.client().ok(method, `/stand-in/${route}`, body);
const firstDriver = async (options?: object) =>
  server.activate((await steer("POST", "reset", options)).invitations[0]);

test("a reset leaves one company with an invited driver, and nothing from before", async () => {
  const earlier = await firstDriver();
  await steer("PUT", "faults", { status: 500 });
  const { invitations, adminKey } = await steer("POST", "reset");
  expect((await earlier.get("/driver")).status).toBe(401);

  const driver = await server.activate(invitations[0]);
  expect(await driver.ok("GET", "/vehicle")).toMatchObject({
    type: "car",
    currentOdometerKm: 12_000,
  });
  expect(await server.client(adminKey).ok("GET", "/admin/drivers")).toMatchObject([
    { id: driver.id },
  ]);
  expect((await steer("GET", `sms?phone=${driver.phone}`)).otp).toMatch(/^\d{6}$/);
});

test("options shape each company", async () => {
  const options = {
    drivers: 2,
    sharedVehicle: true,
    vehicleType: "van",
    odometerKm: 5,
    licenceExpiry: "2030-01-01",
  };
  const [first, second] = (await steer("POST", "reset", options)).invitations;
  const driver = await server.activate(second);
  expect(driver.session.driver.licenceExpiry).toBe("2030-01-01");
  expect(await driver.ok("GET", "/vehicle")).toMatchObject({
    id: first.vehicleId,
    type: "van",
    currentOdometerKm: 5,
  });

  const other = await server.activate(
    (await steer("POST", "companies", { vehicleType: null })).invitations[0],
  );
  expect(other.companyId).not.toBe(driver.companyId);
  expect(await other.ok("GET", "/vehicle")).toBeNull();
});

test("a fault strikes its path, as many times as asked", async () => {
  const driver = await firstDriver();
  await steer("PUT", "faults", { status: 503, path: "/zones", times: 2 });
  expect((await driver.get("/vehicle")).status).toBe(200);
  expect(await together(5, () => driver.get("/zones"))).toEqual({ server_error: 2, 200: 3 });
});

test("a dropped reply leaves the record stored", async () => {
  const driver = await firstDriver();
  await steer("PUT", "faults", { dropReply: true });
  const item = expense();
  await expect(driver.sync("custodyItem", "create", item)).rejects.toThrow("fetch failed");
  await steer("PUT", "faults", {});
  expect((await driver.sync("custodyItem", "create", item)).status).toBe(409);
});

test("the clock can be moved, and every session ended", async () => {
  const driver = await firstDriver();
  await steer("PUT", "clock", { offsetMs: HOUR_MS });
  expect((await driver.get("/driver")).status).toBe(401);
  expect((await driver.post("/auth/refresh", driver.session)).status).toBe(200);
  await steer("POST", "sessions/end");
  expect((await driver.post("/auth/refresh", driver.session)).status).toBe(401);
});

test("drivers are rate-limited when asked", async () => {
  const driver = await firstDriver({ rateLimited: 3 });
  expect(await together(5, () => driver.get("/zones"))).toEqual({ 200: 3, rate_limited: 2 });
});

test("the sample fills every list", async () => {
  const driver = await firstDriver({ sample: true });
  for (const list of [
    "shifts",
    "custody",
    "faults",
    "inspections",
    "requests",
    "payslips",
    "ratings",
    "certificates",
  ]) {
    expect(await driver.ok("GET", `/${list}`), list).not.toEqual([]);
  }
});
