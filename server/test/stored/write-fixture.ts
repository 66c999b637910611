// Keeps what this release stores, for every later one to open:
//   node scripts/ready.mjs server && npx tsx server/test/stored/write-fixture.ts
// The keys and tokens that it writes open nothing but the fixture.
import { randomUUID } from "node:crypto";
import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { escapeLiteral } from "pg";
import { format, resolveConfig } from "prettier";
import { version } from "../../../package.json";
import { readArchive } from "../../src/backup/archive";
import { readMigrations } from "../../src/backup/tables";
import { runCommand } from "../serve/run-command";
import { Client } from "../support/client";
import { Deployment } from "../support/deployment";
import * as records from "../support/records";

const DRIVER_READS =
  "driver zones vehicle shifts custody custody/balance inspections faults requests maintenance-rules maintenance-records payslips ratings certificates job-offers";
const COMPANY_READS = "drivers shifts audit";
const NOTE = "وقود · ایندھن · ईंधन · জ্বালানি";

function fileForm(content: BlobPart) {
  const form = new FormData();
  form.set("file", new Blob([content]), "file");
  return form;
}

/** Puts a row in every table, through the API alone, and gives what the API then answers. */
async function work(deployment: Deployment) {
  const adminKey = await deployment.addCompany();
  const [office, suitor] = [adminKey, await deployment.addCompany()].map(
    (key) => new Client(`${deployment.url}/admin`, key),
  );
  const driver = await deployment.addDriver(adminKey);
  const { id: driverId, vehicleId, session } = driver;
  await office.ok("POST", "/imports/zones", fileForm(readFileSync("docs/samples/zones.geojson")));

  const ended = await records.shiftEnd(driver, await records.shiftStart(driver));
  const expense = records.expense({ note: NOTE });
  await records.store(driver, "shift", ended);
  await records.store(driver, "custodyItem", expense);
  await records.store(driver, "custodyItem", records.supply());
  await records.store(driver, "inspection", records.inspection(driver));
  await records.store(driver, "faultReport", records.fault(driver));
  await records.store(driver, "request", records.leave());
  await driver.ok("PUT", "/driver/consent", { offersConsent: true });
  await driver.ok("POST", "/auth/otp/request", { phone: driver.phone });

  const [task, month, role] = ["Oil change", "2025-10", "Driver"];
  await office.ok("POST", `/shifts/${ended.id}/odometer/correction`, { endOdometerKm: 12_130 });
  await office.ok("POST", "/cash", {
    id: randomUUID(),
    driverId,
    direction: "issued",
    amountKwd: "50",
  });
  await office.ok("PUT", "/maintenance-rules", { vehicleType: "car", task, everyKm: 5000 });
  await office.ok("PUT", "/maintenance-records", {
    vehicleId,
    task,
    lastDoneKm: 7000,
    lastDoneAt: "2025-10-01",
  });
  await office.ok("PUT", "/ratings", { driverId, month, score: 4, comment: NOTE });
  await office.ok("POST", "/certificates", {
    driverId,
    role,
    fromDate: "2024-01-01",
    toDate: "2025-10-31",
  });
  await suitor.ok("POST", "/offers", { role, salaryKwd: "300", expiresAt: records.hoursAgo(-24) });
  const payslip = new URLSearchParams({ driverId, month, netKwd: "325.750" });
  const { pdfKey } = await office.ok("PUT", `/payslips/pdf?${payslip}`, fileForm("%PDF-1.7"));
  const invited = await office.ok("POST", "/drivers", { fullName: "أحمد", phone: "99001234" });
  const { code, phone } = await office.ok("PATCH", `/drivers/${invited.id}`, { phone: "99001235" });
  const active = { startAt: records.hoursAgo(0), startOdometerKm: 12_140 };
  await records.store(driver, "shift", await records.shiftStart(driver, active));

  const collect = async (names: string[], read: (name: string) => Promise<unknown>) =>
    Object.fromEntries(await Promise.all(names.map(async (name) => [name, await read(name)])));
  return {
    writtenAt: new Date(),
    secret: deployment.secret,
    publicUrl: deployment.settings.PUBLIC_URL,
    adminKey,
    refreshToken: session.refreshToken,
    invitation: { code, phone },
    delivered: { entity: "custodyItem", entityId: expense.id, op: "create", payload: expense },
    driverReads: await collect(DRIVER_READS.split(" "), (path) => driver.ok("GET", `/${path}`)),
    companyReads: await collect(COMPANY_READS.split(" "), (path) => office.ok("GET", `/${path}`)),
    files: await collect([ended.startPhotoId, ended.slipPhotoId, pdfKey], async (key) =>
      (await driver.get(`/files/${key}`)).bytes.toString("base64"),
    ),
  };
}

/** The database as plain SQL that either engine loads, with Drizzle's record of its migrations. */
async function asSql(archive: string) {
  const statements = [
    "create schema drizzle;",
    "create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);",
    ...readMigrations().flatMap(({ sql, hash, folderMillis }) => [
      ...sql.map((statement) => statement.trim()),
      `insert into drizzle.__drizzle_migrations (hash, created_at) values ('${hash}', ${folderMillis});`,
    ]),
    "set session_replication_role = replica;",
  ];
  for await (const { name, bytes } of readArchive(archive)) {
    const [kind, table] = name.split("/");
    if (kind !== "tables") continue;
    const rows = `json_populate_recordset(null::${table}, ${escapeLiteral(String(bytes))})`;
    statements.push(`insert into ${table} select * from ${rows};`);
  }
  return `${statements.join("\n")}\n`;
}

await using deployment = await Deployment.prepare();
const { kill } = await deployment.start();
const known = await work(deployment);
await kill("SIGTERM");

const folder = join(import.meta.dirname, "releases", version);
const [archive, knownFile] = [join(folder, "backup.tar.gz"), join(folder, "known.json")];
rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });
const backup = await runCommand(["backup", archive], deployment.settings);
if (backup.code !== 0) throw new Error(backup.err);
writeFileSync(join(folder, "database.sql"), await asSql(archive));
const clusterVersion = readFileSync(join(deployment.folder, "database/cluster/PG_VERSION"), "utf8");
const style = { ...(await resolveConfig(knownFile)), parser: "json" };
writeFileSync(knownFile, await format(JSON.stringify({ clusterVersion, ...known }), style));
console.log(`Wrote ${folder}`);
