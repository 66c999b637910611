import { join } from "node:path";
import { Client as Connection } from "pg";
import { expect, test, vi } from "vitest";
import { readArchive } from "../../src/backup/archive";
import { runCommand } from "../serve/run-command";
import { Client, DriverClient, somePhoto } from "../support/client";
import { POSTGRES_URL } from "../support/databases";
import { Deployment } from "../support/deployment";
import { shiftEnd, shiftStart, store } from "../support/records";

test("a shift started on the embedded database is ended on PostgreSQL, without signing in again", async () => {
  await using small = await Deployment.prepare();
  await using large = await Deployment.prepare(POSTGRES_URL);
  const file = join(small.folder, "move.tar.gz");
  const { kill } = await small.start();
  const adminKey = await small.addCompany();
  const before = await small.addDriver(adminKey);
  const photo = somePhoto();
  const start = await shiftStart(before, { startPhotoId: await before.upload("odometer", photo) });
  const shift = await store(before, "shift", start);

  expect((await runCommand(["backup", file], small.settings)).err).toContain("is in use");
  await kill("SIGTERM");
  expect(await runCommand(["backup", file], small.settings)).toMatchObject({ code: 0 });
  expect((await runCommand(["backup", file], small.settings)).err).toContain("exists already");
  expect(await runCommand(["restore", file], large.settings)).toMatchObject({ code: 0 });

  await large.start({ SERVER_SECRET: small.secret });
  const after = new DriverClient(large.url, before.session, before.vehicleId);
  expect(await after.ok("GET", "/shifts")).toEqual([shift]);
  expect((await after.get(`/files/${shift.startPhotoId}`)).bytes).toEqual(photo);
  expect((await after.sync("shift", "create", start)).status).toBe(409);
  await store(after, "shift", await shiftEnd(after, start), "update");
  expect(await new Client(large.url, adminKey).ok("GET", "/admin/shifts")).toMatchObject([
    { endOdometerKm: 12_140 },
  ]);
});

test("a backup of a running server holds one moment, and lets the server work meanwhile", async () => {
  await using deployment = await Deployment.prepare(POSTGRES_URL);
  const file = join(deployment.folder, "live.tar.gz");
  await deployment.start();
  const admin = new Client(deployment.url, await deployment.addCompany());
  const driver = await deployment.addDriver(admin.token);

  // Holds the backup at a table that comes before payslips and shifts.
  const obstacle = new Connection(deployment.postgres.url);
  await obstacle.connect();
  await obstacle.query("begin; lock table certificates");
  const backup = runCommand(["backup", file], deployment.settings);
  const waiting = "select from pg_locks where relation = 'certificates'::regclass and not granted";
  await vi.waitUntil(async () => (await obstacle.query(waiting)).rowCount, 60_000);
  await store(driver, "shift", await shiftStart(driver));
  await admin.ok("PUT", "/admin/payslips", {
    driverId: driver.id,
    month: "2026-10",
    netKwd: "300",
  });
  await obstacle.end();
  expect(await backup).toMatchObject({ code: 0 });

  const names = [];
  for await (const { name } of readArchive(file)) names.push(name);
  expect(names).toContain("tables/vehicles/1.json");
  expect(names.join()).not.toMatch(/tables\/(shifts|payslips)/);
});
