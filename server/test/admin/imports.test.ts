import { DAY_MS } from "@driver-shifts/domain/calendar";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { beforeEach, expect, test, vi } from "vitest";
import { MAX_IMPORT_BYTES } from "../../src/imports/limits";
import { shiftStart, store } from "../support/records";
import { adminServer, openOffice, SAMPLES, type Office } from "./office";

const server = adminServer();
let office: Office;

beforeEach(async () => {
  office = await openOffice(server);
});

const sample = (kind: string) =>
  readFileSync(`${SAMPLES}${kind}.${kind === "zones" ? "geojson" : "csv"}`, "utf8");
const importSample = async (kind: string, query = "") =>
  (await office.import(kind + query, sample(kind))).body;

async function staffed() {
  await importSample("vehicles");
  return (await importSample("drivers")).invitations;
}

test("each sample rehearses without a trace, imports, and repeats without effect", async () => {
  const rows = { vehicles: 3, drivers: 3, payslips: 3, ratings: 3, zones: 2 };
  for (const [kind, count] of Object.entries(rows)) {
    const before = await office.list("/audit");
    const counts = { created: count, updated: 0, unchanged: 0, notes: [] };
    expect(await importSample(kind, "?dryRun=true")).toEqual({ dryRun: true, ...counts });
    expect(await office.list("/audit")).toEqual(before);

    expect(await importSample(kind)).toMatchObject(counts);
    const after = await office.list("/audit");
    expect(after.length).toBeGreaterThanOrEqual(before.length + count);
    expect(await importSample(kind)).toMatchObject({ created: 0, updated: 0, unchanged: count });
    expect(await office.list("/audit")).toEqual(after);
  }
});

test("an imported driver finds everything in the app", async () => {
  const driver = await server.activate((await staffed())[0]);
  for (const kind of ["payslips", "ratings"]) await importSample(kind);
  expect(driver.session.driver).toMatchObject({
    fullName: "أحمد عبد الله",
    language: "ar",
    residencyExpiry: "2028-03-15",
    licenceExpiry: "2029-11-02",
  });
  expect(await driver.ok("GET", "/vehicle")).toMatchObject({
    plate: "12-34567",
    currentOdometerKm: 12_000,
  });
  expect(await driver.ok("GET", "/payslips")).toMatchObject([
    { month: "2026-10", netKwd: "1325.750" },
  ]);
  expect(await driver.ok("GET", "/ratings")).toMatchObject([{ score: 5, comment: "أداء ممتاز" }]);
});

test("a repeat keeps codes working, renews expired ones, and replaces the rest only when asked", async () => {
  const [ahmad, ravi] = await staffed();
  expect(await importSample("drivers")).toMatchObject({
    invitations: [],
    notes: [expect.stringContaining("--new-codes")],
  });
  await server.activate(ahmad);

  const { invitations } = await importSample("drivers", "?newCodes=true");
  expect(invitations).toHaveLength(2);
  await expect(server.activate(ravi)).rejects.toThrow("invitation_invalid");
  await server.activate(invitations[0]);

  server.clock.offsetMs = 15 * DAY_MS;
  expect((await importSample("drivers")).invitations).toMatchObject([
    { fullName: "Mohammad Rahim" },
  ]);
});

test("one bad row stops the whole file", async () => {
  await importSample("vehicles");
  const { status, body } = await office.import(
    "drivers",
    sample("drivers").replace("7-11223", "7-99999"),
  );
  expect(status).toBe(422);
  expect(body.problems).toMatchObject([{ row: 4, column: "Vehicle" }]);
  expect(await office.list("/drivers")).toEqual([]);
});

test("an empty cell or a missing column leaves what is stored", async () => {
  await staffed();
  const { body } = await office.import("drivers", "Name,Phone,Licence expiry\nRavi K,60001235,");
  expect(body.updated).toBe(1);
  expect(await office.list("/drivers?phone=60001235")).toMatchObject([
    { fullName: "Ravi K", language: "hi", licenceExpiry: "2030-06-30", plate: "45-67890" },
  ]);
});

test("an old file neither hires a leaver again nor winds an odometer back, but pays a leaver", async () => {
  const [ahmad] = await staffed();
  const [car] = await office.list("/vehicles?plate=12/34567");
  await office.ok("POST", `/drivers/${ahmad.id}/end`);
  await office.ok("PATCH", `/vehicles/${car.id}`, { currentOdometerKm: 15_000 });

  expect((await importSample("drivers")).message).toContain("is a driver who has left");
  const { body } = await office.import("vehicles", "Plate,Type,Km,Colour\n12 34567,Van,12000,red");
  expect(body.notes).toEqual([
    'The column "Colour" was not used.',
    expect.stringContaining("keep their own reading"),
  ]);
  expect(await office.list("/vehicles?plate=12-34567")).toMatchObject([
    { type: "van", currentOdometerKm: 15_000 },
  ]);
  expect((await importSample("payslips")).created).toBe(3);
});

test("an old file does not invite a number that its driver has lost", async () => {
  const [ahmad] = await staffed();
  await office.ok("PATCH", `/drivers/${ahmad.id}`, { phone: "50009999" });
  expect((await importSample("drivers")).message).toContain("has been replaced");
  await office.ok("PATCH", `/drivers/${ahmad.id}`, { phone: ahmad.phone });
  expect((await importSample("drivers")).unchanged).toBe(3);
});

test("an imported zone counts for the very next shift, and leaves other zones in place", async () => {
  const driver = await office.addDriver();
  const zoneOfNextShift = async () =>
    (await store(driver, "shift", await shiftStart(driver))).startZone;
  await importSample("zones");
  expect(await zoneOfNextShift()).toMatchObject({ name: "Salmiya hub" });

  const [depot, hub] = JSON.parse(sample("zones")).features;
  const moved = await office.import("zones", JSON.stringify({ ...hub, geometry: depot.geometry }));
  expect(moved.body.updated).toBe(1);
  expect(await zoneOfNextShift()).toBeNull();
  await office.ok("DELETE", "/zones?name=salmiya+HUB");
  expect(await driver.ok("GET", "/zones")).toMatchObject([{ name: "Shuwaikh depot" }]);
});

test("a file past the limit, or a request with no file, is refused in words", async () => {
  const large = await office.import("drivers", Buffer.alloc(MAX_IMPORT_BYTES + 1));
  expect([large.status, large.body.message]).toEqual([413, "A file can be at most 20 MB."]);
  for (const body of [undefined, {}, new FormData()]) {
    expect((await office.post("/imports/drivers", body)).body.message).toContain("multipart form");
  }
});

const FORM_HEADERS = { "content-type": "multipart/form-data; boundary=b" };
const UNFINISHED_FORM = `--b\r\ncontent-disposition: form-data; name="file"; filename="f"\r\n\r\n${sample("vehicles")}`;

test("an upload that ends before its form does is not imported in part", async () => {
  expect((await office.post("/imports/vehicles", UNFINISHED_FORM, FORM_HEADERS)).status).toBe(422);
  expect(await office.list("/vehicles")).toEqual([]);
});

test("uploads that are cut off neither import nor use up the company's turns", async () => {
  for (let cut = 0; cut < 4; cut += 1) {
    const upload = request(`${office.url}/imports/vehicles`, {
      method: "POST",
      headers: { ...FORM_HEADERS, authorization: `Bearer ${office.token}` },
    });
    upload.write(cut % 2 ? UNFINISHED_FORM : "--b");
    await office.list("/vehicles");
    await once(upload.destroy(), "error");
  }
  await vi.waitFor(async () => {
    const reports = await Promise.all(
      [1, 2, 3].map(() => importSample("vehicles", "?dryRun=true")),
    );
    expect(reports.map(({ created }) => created)).toEqual([3, 3, 3]);
  }, 10_000);
});
