import { DAY_MS, MINUTE_MS } from "@driver-shifts/domain/calendar";
import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test, vi } from "vitest";
import { DeletionService } from "../../src/accounts/deletion.service";
import { people } from "../../src/database/schema/people";
import { photos } from "../../src/database/schema/records";
import { ERASURE_EVERY_MS, ErasureService } from "../../src/erasure/erasure.service";
import { Housekeeping } from "../../src/platform/housekeeping";
import { MediaFolder } from "../../src/platform/media-folder";
import { adminServer, certificateFor, fileForm, OFFER, openOffice } from "../admin/office";
import { storedFiles } from "../stored/stored-files";
import { somePhoto } from "../support/client";
import { storedRows } from "../support/databases";
import {
  expense,
  fault,
  inspection,
  leave,
  shiftEnd,
  shiftStart,
  store,
  supply,
} from "../support/records";

const server = adminServer();
const erase = () => server.app.get(ErasureService).run();

const NAME = "Zubair Qureshi";
const OLD_PHONE = "+96597771234";
const PHONE = "+96597775678";
const EXPIRIES = { residencyExpiry: "2041-03-17", licenceExpiry: "2042-04-18" };
const START = { startLat: 29.331717, startLng: 48.071717 };
const END = { endLat: 29.342828, endLng: 48.082828 };

/** A person with two employments, a changed number, and their name in everything that can be typed or uploaded. */
async function liveAWorkingLife() {
  const [former, office, suitor] = [
    await openOffice(server),
    await openOffice(server),
    await openOffice(server),
  ];
  const before = await former.addDriver({ fullName: NAME, phone: OLD_PHONE });
  const moved = await former.ok("PATCH", `/drivers/${before.id}`, { phone: PHONE });
  await store(await server.activate(moved), "custodyItem", expense({ note: NAME }));
  const certificate = await former.ok("POST", "/certificates", certificateFor(before));
  await former.ok("POST", `/drivers/${before.id}/end`);

  const driver = await office.addDriver({ fullName: NAME, phone: PHONE, ...EXPIRIES });
  const photo = (kind: string) =>
    driver.upload(kind, Buffer.concat([somePhoto(), Buffer.from(NAME)]));
  const start = await shiftStart(driver, { ...START, startPhotoId: await photo("odometer") });
  await store(
    driver,
    "shift",
    await shiftEnd(driver, start, { ...END, slipPhotoId: await photo("slip") }),
  );
  await store(driver, "custodyItem", supply({ itemName: `${NAME}'s bag` }));
  const items = [{ code: "tyres", ok: false, photoId: await photo("inspection") }];
  await store(driver, "inspection", inspection(driver, { items }));
  for (const [entity, list, status, payload] of [
    [
      "custodyItem",
      "custody",
      "approved",
      expense({ note: NAME, receiptPhotoId: await photo("receipt") }),
    ],
    [
      "faultReport",
      "faults",
      "closed",
      fault(driver, { description: NAME, photoIds: [await photo("fault")] }),
    ],
    ["request", "requests", "rejected", leave({ reason: NAME })],
  ] as const) {
    const { id, version } = await store(driver, entity, payload);
    const decided = await office.ok("POST", `/${list}/${id}/decision`, {
      status,
      version,
      note: NAME,
    });
    expect(decided.companyNote).toBe(NAME);
  }

  const ofMonth = { driverId: driver.id, month: "2026-10" };
  await office.ok("POST", "/cash", {
    id: randomUUID(),
    driverId: driver.id,
    direction: "issued",
    amountKwd: "50",
    note: NAME,
  });
  await office.ok("PUT", "/ratings", { ...ofMonth, score: 4, comment: NAME });
  await office.ok(
    "PUT",
    `/payslips/pdf?${new URLSearchParams({ ...ofMonth, netKwd: "325.750" })}`,
    fileForm(`%PDF-1.7 ${NAME}`),
  );
  await driver.ok("PUT", "/driver/consent", { offersConsent: true });
  await suitor.ok("POST", "/offers", OFFER);
  const [offer] = await driver.ok("GET", "/job-offers");
  await store(driver, "jobOffer", { id: offer.id, status: "accepted" }, "update");
  await driver.ok("POST", "/driver/deletion");

  const figures = Object.values({ ...EXPIRIES, ...START, ...END }).map(String);
  const marks = [
    NAME,
    OLD_PHONE.slice(4),
    PHONE.slice(4),
    driver.personId,
    offer.id,
    certificate.verificationCode,
    ...figures,
  ];
  return { office, driver, certificate, marks };
}

/** Which of the marks are anywhere in the database or the media folder. */
async function found(marks: string[]) {
  const files = Object.values(await storedFiles(server.options.mediaFolder));
  const everything = [...(await storedRows(server.database)), ...files].join("\n");
  return marks.filter((mark) => everything.includes(mark));
}

test("after 14 days nothing identifies the person, and the company keeps its figures", async () => {
  const { office, driver, certificate, marks } = await liveAWorkingLife();
  server.clock.offsetMs = 14 * DAY_MS - MINUTE_MS;
  await erase();
  expect(await found(marks)).toEqual(marks);

  server.clock.offsetMs = 14 * DAY_MS;
  await erase();
  await server.app.get(Housekeeping).sweep();
  expect(await found(marks)).toEqual([]);
  expect(await storedFiles(server.options.mediaFolder)).toEqual({});
  const hashes = /^(sessions|invitations|one_time_codes|throttles|operations)/;
  expect((await storedRows(server.database)).filter((row) => hashes.test(row))).toEqual([]);
  expect((await server.client().get(`/verify/${certificate.verificationCode}`)).status).toBe(404);
  expect((await server.client().post("/auth/refresh", driver.session)).status).toBe(401);

  expect(await office.list("/shifts")).toMatchObject([
    { startOdometerKm: 12_000, endOdometerKm: 12_140, startCashKwd: "5.250", endCashKwd: "31.005" },
  ]);
  expect(await office.list(`/drivers/${driver.id}/cash`)).toMatchObject({ balanceKwd: "48.000" });
  expect(await office.list("/payslips?month=2026-10")).toMatchObject([
    { netKwd: "325.750", ownPdf: false },
  ]);
  expect(await office.list("/drivers")).toMatchObject([
    { fullName: "", phone: null, status: "ended" },
  ]);
});

test("a colleague loses nothing, however many instances erase at once", async () => {
  const { office, marks } = await liveAWorkingLife();
  const colleague = await office.addDriver();
  const { startPhotoId } = await store(colleague, "shift", await shiftStart(colleague));
  const theirs = async () =>
    (await storedRows(server.database)).filter(
      (row) => row.includes(colleague.id) || row.includes(colleague.personId),
    );
  const before = await theirs();

  server.clock.offsetMs = 14 * DAY_MS;
  await Promise.all([erase(), erase(), erase()]);
  expect(await found(marks)).toEqual([]);
  expect(await theirs()).toEqual(before);
  expect(Object.keys(await storedFiles(server.options.mediaFolder))).toEqual([
    expect.stringContaining(startPhotoId),
  ]);
  expect(server.logLines.join()).not.toContain("failed");
});

test("a cancel in the last moment wins, even if it commits after the job has begun", async () => {
  const { driver, marks } = await liveAWorkingLife();
  const files = await storedFiles(server.options.mediaFolder);
  server.clock.offsetMs = 14 * DAY_MS - MINUTE_MS;
  let erasing;
  await server.database.transaction(async (transaction) => {
    await server.app.get(DeletionService).cancel(driver.personId, transaction);
    server.clock.offsetMs = 14 * DAY_MS;
    erasing = erase();
    await transaction.execute(sql`select pg_sleep(0.3)`);
  });
  await erasing;
  expect(await found(marks)).toEqual(marks);
  expect(await storedFiles(server.options.mediaFolder)).toEqual(files);
});

test("what a failure cut short is finished by the next run", async () => {
  const { marks } = await liveAWorkingLife();
  server.clock.offsetMs = 14 * DAY_MS;
  const failing = vi
    .spyOn(server.app.get(MediaFolder), "remove")
    .mockRejectedValue(new Error("The disk is gone"));
  await erase().finally(() => failing.mockRestore());
  expect(await found(marks)).toEqual([NAME]);

  await erase();
  expect(await found(marks)).toEqual([]);
});

test("a photo whose upload outlasted the erasure is removed too", async () => {
  const driver = await server.addDriver();
  await driver.ok("POST", "/driver/deletion");
  server.clock.offsetMs = 14 * DAY_MS;
  await erase();
  const late = {
    id: randomUUID(),
    driverId: driver.id,
    companyId: driver.companyId,
    createdAt: new Date(),
  };
  await server.app.get(MediaFolder).write(late.id, somePhoto());
  await server.database.insert(photos).values({ ...late, kind: "slip", contentType: "image/jpeg" });

  await erase();
  expect(await storedFiles(server.options.mediaFolder)).toEqual({});
});

test("what was under way is closed, and the number can be invited afresh", async () => {
  const office = await openOffice(server);
  const driver = await office.addDriver({ phone: PHONE });
  await store(driver, "shift", await shiftStart(driver));
  await store(driver, "request", leave());
  await driver.ok("POST", "/driver/deletion");
  server.clock.offsetMs = 14 * DAY_MS;
  await erase();

  expect(await office.list("/shifts")).toMatchObject([{ status: "closed", endAt: null }]);
  expect(await office.list("/requests")).toMatchObject([{ status: "cancelled" }]);
  const newcomer = await office.addDriver({ phone: PHONE });
  expect(newcomer.session.driver.deletionRequestedAt).toBeNull();
  expect(await newcomer.ok("GET", "/shifts")).toEqual([]);
});

test("the job runs by itself", async () => {
  await (await server.addDriver()).ok("POST", "/driver/deletion");
  vi.useFakeTimers({ toFake: ["setInterval"] });
  onTestFinished(() => void vi.useRealTimers());
  await server.addInstance();
  server.clock.offsetMs = 14 * DAY_MS;
  vi.advanceTimersByTime(ERASURE_EVERY_MS);
  await expect.poll(() => server.database.$count(people), { timeout: 30_000 }).toBe(0);
});
