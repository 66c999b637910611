import { once } from "node:events";
import { readdirSync } from "node:fs";
import { request } from "node:http";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { Client, together } from "../support/client";
import { POSTGRES_URL } from "../support/databases";
import { Deployment } from "../support/deployment";
import { expense, shiftStart, store } from "../support/records";
import { temporaryFolder } from "../support/temporary-folder";
import { runCommand } from "./run-command";

let deployment: Deployment;
beforeAll(async () => void (deployment = await Deployment.prepare(POSTGRES_URL)));
afterAll(() => deployment[Symbol.asyncDispose]());

async function serve(settings = {}) {
  await deployment.kill();
  const instance = await deployment.start(settings);
  return { ...instance, nobody: new Client(instance.url) };
}

test("without its settings it names each one, and makes nothing", async () => {
  const folder = temporaryFolder();
  const { code, err } = await runCommand(["serve"], {}, folder);
  expect(code).toBe(2);
  expect(err.match(/^\w+(?= is not set)/gm)).toEqual([
    "SERVER_SECRET",
    "OPERATOR_KEY",
    "PUBLIC_URL",
    "SMS_URL",
  ]);
  expect(readdirSync(folder)).toEqual([]);
});

test("it is ready, and has no route of the demo's or the stand-in's", async () => {
  const { nobody, url } = await serve();
  expect((await nobody.get("/ready")).status).toBe(200);
  for (const route of [
    "GET /",
    "GET /demo",
    "POST /stand-in/reset",
    "GET /stand-in/sms",
    "PUT /stand-in/faults",
    "PUT /stand-in/clock",
  ]) {
    const [method, path] = route.split(" ");
    expect((await nobody.call(method, path)).body.message, route).toBe("The route was not found.");
  }

  const PORT = new URL(url).port;
  const second = await runCommand(["serve"], { ...deployment.settings, PORT });
  expect(second).toMatchObject({ code: 1, err: expect.stringContaining("is in use") });
});

test("its log is JSON, with no token, code, name, phone number or coordinate", async () => {
  const { nobody, log, kill } = await serve();
  const adminKey = await deployment.addCompany();
  const admin = new Client(nobody.url, adminKey);
  const driver = await deployment.addDriver(adminKey);
  const { phone, session } = driver;
  const shift = await shiftStart(driver, { startLat: 29.331717, startLng: 48.071717 });
  await driver.sync("shift", "create", { ...shift, startCashKwd: "-1" });
  await store(driver, "shift", shift);
  await driver.post("/sync", JSON.stringify(shift).slice(0, -1), {
    "content-type": "application/json",
  });
  await admin.ok("GET", `/admin/drivers?phone=${phone.slice(4)}`);
  const { code } = await admin.ok("POST", `/admin/drivers/${driver.id}/invitation`, {});
  await nobody.ok("POST", "/auth/otp/request", { phone });
  const otp = await deployment.takeOtp(phone);
  await nobody.get(`/verify/${code}`);
  await nobody.get(`/no/such/route/${otp}`);
  await kill("SIGTERM");

  const lines = log()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ level: "info", route: "/sync", status: 422 }),
  );
  const written = JSON.stringify(lines.map(({ pid, driverId, ...line }) => line));
  const keys = [
    session.accessToken,
    session.refreshToken,
    adminKey,
    deployment.operatorKey,
    deployment.secret,
  ];
  const personal = [code, otp, phone.slice(4), session.driver.fullName, "331717", "071717"];
  expect([...keys, ...personal].filter((secret) => written.includes(secret))).toEqual([]);
});

test("told to stop, it takes no more requests but finishes one under way", async () => {
  const { nobody, url, log, kill } = await serve();
  const driver = await deployment.addDriver(await deployment.addCompany());
  const payload = expense();
  const slow = request(`${url}/sync`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${driver.token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(slow, "continue");

  const exitCode = kill("SIGTERM");
  await vi.waitUntil(
    () => nobody.get("/ready").then(({ status }) => status === 503, Boolean),
    20_000,
  );
  slow.end(JSON.stringify({ entity: "custodyItem", entityId: payload.id, op: "create", payload }));
  const [response] = await once(slow, "response");
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
  expect(log()).toContain('"msg":"Stopped"');
});

test.each([
  ["is ignored by default", "", ["404", "429"]],
  ["is believed from a trusted proxy", "127.0.0.1", ["404"]],
])("X-Forwarded-For %s", async (_, TRUSTED_PROXIES, answers) => {
  const { nobody } = await serve({ TRUSTED_PROXIES });
  const check = (forwarded: string) =>
    nobody.get("/verify/ABCDEFGHJK", { "x-forwarded-for": forwarded });
  expect(Object.keys(await together(61, (at) => check(`203.0.113.${at}`)))).toEqual(answers);
  // A proxy adds the true address after whatever the caller claimed.
  expect(await together(61, (at) => check(`203.0.113.${at}, 198.51.100.7`))).toHaveProperty("429");
});
