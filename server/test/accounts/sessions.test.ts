import { DAY_MS, MINUTE_MS } from "@driver-shifts/domain/calendar";
import { beforeEach, expect, onTestFinished, test } from "vitest";
import { DRIVER_REQUESTS, DriverRateLimit } from "../../src/accounts/driver-rate-limit";
import { SessionsService } from "../../src/accounts/sessions.service";
import { Throttle } from "../../src/platform/throttle";
import { Client, together } from "../support/client";
import { expense, shiftStart } from "../support/records";
import { testServer, type TestDriver } from "../support/test-server";

const server = testServer();
let driver: TestDriver;
beforeEach(async () => {
  driver = await server.addDriver();
});

const refresh = ({ refreshToken }: { refreshToken: string }) =>
  server.client().post("/auth/refresh", { refreshToken });
const statusWith = async ({ accessToken }: { accessToken: string }) =>
  (await server.client(accessToken).get("/driver")).status;

test("an access token lasts 15 minutes, and a refresh gives a new one", async () => {
  server.clock.offsetMs = 14 * MINUTE_MS;
  expect(await statusWith(driver.session)).toBe(200);
  server.clock.offsetMs = 15 * MINUTE_MS;
  expect(await statusWith(driver.session)).toBe(401);
  expect(await statusWith((await refresh(driver.session)).body)).toBe(200);
});

test("a refresh whose reply was lost can be repeated, and gives the same successor", async () => {
  const [lost, repeated] = await Promise.all([refresh(driver.session), refresh(driver.session)]);
  expect(lost.body.refreshToken).not.toBe(driver.session.refreshToken);
  expect(repeated.body.refreshToken).toBe(lost.body.refreshToken);
  expect((await refresh(repeated.body)).status).toBe(200);
});

test("reusing a token whose successor was used ends the session", async () => {
  const second = (await refresh(driver.session)).body;
  const third = (await refresh(second)).body;
  expect((await refresh(driver.session)).status).toBe(401);
  expect((await refresh(third)).status).toBe(401);
  expect(await statusWith(third)).toBe(401);
});

test("an altered, unsigned or misplaced token is refused, and ends nothing", async () => {
  const { accessToken, refreshToken } = driver.session;
  const [header, claims, signature] = accessToken.split(".");
  const otherClaims = (await server.addDriver()).token!.split(".")[1];
  const unsigned = Buffer.from('{"alg":"none","typ":"JWT"}').toString("base64url");
  for (const forged of [
    `${header}.${otherClaims}.${signature}`,
    `${unsigned}.${claims}.`,
    refreshToken,
  ]) {
    expect(await statusWith({ accessToken: forged })).toBe(401);
  }
  expect((await refresh({ refreshToken: refreshToken.replace(".0.", ".1.") })).status).toBe(401);
  expect((await refresh(driver.session)).status).toBe(200);
});

test("signing out ends both tokens at once, for reads and for /sync", async () => {
  const shift = await shiftStart(driver);
  await server.client().ok("POST", "/auth/logout", driver.session);
  await server.client().ok("POST", "/auth/logout", driver.session);
  expect(await statusWith(driver.session)).toBe(401);
  expect((await refresh(driver.session)).status).toBe(401);
  expect((await driver.sync("custodyItem", "create", expense())).status).toBe(401);
  expect(await driver.sync("shift", "create", shift)).toMatchObject({
    status: 401,
    body: { code: "unauthorized", entityId: shift.id },
  });
});

test("a session ends after 60 idle days", async () => {
  server.clock.offsetMs = 60 * DAY_MS;
  expect((await refresh(driver.session)).status).toBe(401);
});

test("a session in use ends after a year", async () => {
  let tokens = driver.session;
  for (let day = 52; day < 365; day += 52) {
    server.clock.offsetMs = day * DAY_MS;
    tokens = await server.client().ok("POST", "/auth/refresh", tokens);
  }
  server.clock.offsetMs = 365 * DAY_MS;
  expect((await refresh(tokens)).status).toBe(401);
});

test("an eleventh session ends the one idle longest", async () => {
  const start = () => server.app.get(SessionsService).start({ ...driver, driverId: driver.id });
  server.clock.offsetMs = MINUTE_MS;
  for (let count = 2; count <= 10; count += 1) await start();
  expect(await statusWith(driver.session)).toBe(200);
  expect(await statusWith(await start())).toBe(200);
  expect(await statusWith(driver.session)).toBe(401);
});

test("a driver sees and ends their other sessions, and keeps this one", async () => {
  const colleague = await server.addDriver({ companyId: driver.companyId });
  const lost = await server.app.get(SessionsService).start({ ...driver, driverId: driver.id });
  expect(await driver.ok("GET", "/driver/other-sessions")).toHaveLength(1);

  expect(await driver.ok("DELETE", "/driver/other-sessions")).toEqual([]);
  expect(await statusWith(lost)).toBe(401);
  expect((await refresh(lost)).status).toBe(401);
  expect(await statusWith(driver.session)).toBe(200);
  expect(await statusWith(colleague.session)).toBe(200);
});

test("a driver past the request limit is refused for the minute, and a colleague is not", async () => {
  const rateLimit = server.app.get(DriverRateLimit);
  rateLimit.rule = { ...DRIVER_REQUESTS, limit: 10 };
  onTestFinished(() => void (rateLimit.rule = DRIVER_REQUESTS));
  const colleague = await server.addDriver({ companyId: driver.companyId });

  expect(await together(15, () => driver.get("/vehicle"))).toEqual({ 200: 10, rate_limited: 5 });
  expect(await statusWith(colleague.session)).toBe(200);
  server.clock.offsetMs = MINUTE_MS;
  expect(await statusWith(driver.session)).toBe(200);
});

test("an instance learns within 100 requests that others have used up the limit", async () => {
  await server.app.get(Throttle).take(DRIVER_REQUESTS, driver.id, DRIVER_REQUESTS.limit);
  const elsewhere = new Client((await server.addInstance()).url, driver.token);
  await together(100, () => elsewhere.get("/vehicle"));
  expect((await elsewhere.get("/vehicle")).status).toBe(429);
});
