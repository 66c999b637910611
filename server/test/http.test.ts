import { DAY_MS } from "@driver-shifts/domain/calendar";
import { Controller, Get, Module } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { readdir, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { createServer } from "../src/create-server";
import { Housekeeping } from "../src/platform/housekeeping";
import { Client } from "./support/client";
import { storedRows } from "./support/databases";
import { expense, shiftStart } from "./support/records";
import { testServer } from "./support/test-server";

@Controller()
class ForgetfulController {
  @Get("unmarked")
  read() {
    return {};
  }
}

@Module({ controllers: [ForgetfulController] })
class ForgetfulModule {}

const server = testServer({ modules: [ForgetfulModule] });

test("a route that says nothing about access is closed", async () => {
  expect((await server.client().get("/unmarked")).status).toBe(401);
  expect((await (await server.addDriver()).get("/unmarked")).status).toBe(200);
});

test("a real server has none of the stand-in's routes", async () => {
  expect(await server.client().post("/stand-in/reset", {})).toMatchObject({
    status: 404,
    body: { code: "not_found" },
  });
});

test("without its database the server is healthy but not ready", async () => {
  const nobody = server.client();
  expect((await nobody.get("/ready")).status).toBe(200);
  vi.spyOn(server.database, "execute").mockRejectedValueOnce(new Error("No connection"));
  expect((await nobody.call("HEAD", "/health")).status).toBe(200);
  expect((await nobody.get("/ready")).status).toBe(503);
});

test("OpenAPI describes the bodies of requests and replies", async () => {
  const { post } = (await server.client().get("/openapi.json")).body.paths["/auth/otp/verify"];
  expect(post.requestBody.content["application/json"].schema.required).toEqual(["phone", "otp"]);
  expect(post.responses[200].content["application/json"].schema.required).toContain("driver");
});

test("a request over 64 KB is refused by name", async () => {
  const driver = await server.addDriver();
  const padded = (length: number) =>
    driver.sync("custodyItem", "create", expense({ padding: "x".repeat(length) }));
  expect((await padded(63 * 1024)).status).toBe(200);
  expect(await padded(64 * 1024)).toMatchObject({
    status: 413,
    body: { code: "request_too_large", message: expect.stringContaining("64 KB") },
  });
});

test.each([
  ["cut short", '{"phone": '],
  ["empty", ""],
  ["null", "null"],
  ["aimed at prototypes", '{"__proto__": {"phone": "50001234"}}'],
  ["nested 30,000 deep", `{"phone": ${"[".repeat(30_000)}${"]".repeat(30_000)}}`],
])("JSON that is %s is the caller's fault", async (_, body) => {
  const reply = await server
    .client()
    .post("/auth/otp/request", body, { "content-type": "application/json" });
  expect([400, 422]).toContain(reply.status);
  expect(reply.body.code).toMatch(/invalid_input|required/);
});

test("replies are not cached, sniffed or framed, and https is made to stick", async () => {
  const secure = await server.addInstance({ publicUrl: "https://shifts.example" });
  expect(Object.fromEntries((await secure.get("/driver")).headers)).toMatchObject({
    "cache-control": "no-store",
    "x-content-type-options": "nosniff",
    "content-security-policy": expect.stringContaining("frame-ancestors 'none'"),
    "strict-transport-security": expect.stringContaining("max-age"),
  });
});

test("the log holds no token, number or position, even when a query fails", async () => {
  const driver = await server.addDriver();
  await server.database.execute(sql`alter table shifts add constraint broken check (false)`);
  onTestFinished(
    async () =>
      void (await server.database.execute(sql`alter table shifts drop constraint broken`)),
  );
  vi.spyOn(console, "error").mockReturnValueOnce();
  const shift = await shiftStart(driver, { startLat: 29.123456 });
  expect((await driver.sync("shift", "create", shift)).body).toMatchObject({
    code: "server_error",
    entityId: shift.id,
  });

  const log = server.logLines.join("");
  expect(log).toContain("violates check constraint");
  const { accessToken, refreshToken } = driver.session;
  for (const secret of [accessToken, refreshToken, driver.phone.slice(4), "29.123456"]) {
    expect(log).not.toContain(secret);
  }
});

test("a server that is stopping finishes a request, and lets its connection go", async () => {
  let stopped: Promise<void> | undefined;
  const send = async () => {
    stopped = app.close();
    await vi.waitUntil(() => !app.getHttpServer().listening, 30_000);
  };
  const app = await createServer({ ...server.options, sms: { send } });
  await app.listen(0, "127.0.0.1");
  const reply = await new Client(await app.getUrl()).post(
    "/auth/invitations/validate",
    await server.invite(),
  );
  expect([reply.status, reply.headers.get("connection")]).toEqual([200, "close"]);
  await stopped;
});

test("housekeeping clears what has lapsed, and nothing else", async () => {
  const driver = await server.addDriver();
  await driver.ok("POST", "/auth/otp/request", { phone: driver.phone });
  const incoming = join(server.options.mediaFolder, "incoming");
  for (const name of ["abandoned", "arriving"]) await writeFile(join(incoming, name), "");
  await utimes(join(incoming, "abandoned"), 0, 0);
  const sweep = async () => {
    await server.app.get(Housekeeping).sweep();
    return storedRows(server.database);
  };

  const rows = await storedRows(server.database);
  expect(await sweep()).toEqual(rows);
  expect(await readdir(incoming)).toEqual(["arriving"]);
  server.clock.offsetMs = 61 * DAY_MS;
  expect((await sweep()).join("\n")).not.toMatch(/^(sessions|throttles|one_time_codes)/m);
});
