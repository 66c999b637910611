import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { describe, expect, test } from "vitest";
import { jpegOf } from "./support/fake-disk";
import { errorAnswer, LOGIN_PAGE, type Mishap } from "./support/fake-network";
import { onServer, phoneOf, scene, server } from "./support/scene";
import type { Screens } from "./support/screens";

async function photoShown(phone: Screens, photoId: string) {
  return Buffer.from(phone.disk.read(await phone.until(phone.workspace.files.photoUri(photoId)))!);
}

describe("a queued photo", () => {
  test("outlives a kill, a cleared cache and a moved documents folder", async () => {
    const { phone, driver } = await scene();
    phone.goOffline();
    const bytes = jpegOf(Buffer.alloc(200_000, "odometer"));
    const photoId = await phone.takePhoto(bytes);
    await phone.startShift(12_000, photoId);
    phone.disk.cache.clear();
    phone.disk.documentsPath = "file:///after-the-update/";
    await phone.launch();
    await phone.settle();
    expect(bytes.equals(await photoShown(phone, photoId))).toBe(true);
    await phone.goOnline();
    expect(bytes.equals(await photoShown(await phoneOf(driver), photoId))).toBe(true);
  });

  test("that fails once keeps its fault waiting, and only it is sent again", async () => {
    const { phone, driver } = await scene();
    const pictures = ["front", "side", "back"].map((side) => jpegOf(Buffer.from(side)));
    const photoIds: string[] = [];
    for (const picture of pictures) photoIds.push(await phone.takePhoto(picture));
    let uploads = 0;
    phone.network.mishapFor = ({ path }) =>
      path === "/media" && (uploads += 1) === 2 ? errorAnswer(500) : undefined;
    await phone.add("faults", { photoIds });
    await phone.settle();
    expect(phone.network.sentTo("/sync")).toEqual([]);
    expect(phone.entries).toMatchObject([{ state: "queued", attempts: 1 }]);

    await phone.launch();
    await phone.wait(30_000);
    expect(uploads).toBe(4);
    expect(await onServer("faults")).toMatchObject([{ photoIds }]);
    const other = await phoneOf(driver);
    for (const [index, photoId] of photoIds.entries())
      expect(await photoShown(other, photoId)).toEqual(pictures[index]);
  });

  test("goes beside others, three at a time, and each upload has a time limit", async () => {
    const { phone } = await scene();
    phone.goOffline();
    for (let count = 0; count < 2; count += 1) {
      await phone.startShift();
      await phone.endShift(phone.floorKm);
    }
    phone.network.strike("/media", "silence");
    await phone.goOnline();
    expect(phone.network.sentTo("/media")).toHaveLength(3);
    await phone.wait(150_000);
    expect(phone.entries.map(({ attempts }) => attempts)).toEqual([1, 0, 0, 0]);
  });

  test("whose file is gone has its record refused, not dropped", async () => {
    const { phone } = await scene();
    phone.goOffline();
    await phone.startShift();
    phone.disk.documents.clear();
    await phone.goOnline();
    expect(phone.entries).toMatchObject([{ state: "refused", reason: "photo_missing" }]);
    expect(phone.day.name).toBe("active");
  });

  test("whose file is gone is not missed if the server has it", async () => {
    const { phone } = await scene();
    phone.network.strike("/sync", "silence");
    await phone.startShift();
    await phone.settle();
    phone.disk.documents.clear();
    phone.network.mend();
    await phone.launch();
    await phone.settle();
    expect(await onServer("shifts")).toHaveLength(1);
  });
});

test("pruning takes uploaded and abandoned photos, never an unsent or drafted one", async () => {
  const { phone, driver } = await scene();
  await phone.add("expenses", { receiptPhotoId: await phone.takePhoto() });
  const refused = await phone.takePhoto(Buffer.from("no picture"));
  await phone.add("expenses", { receiptPhotoId: refused });
  await phone.settle();
  phone.goOffline();
  await phone.takePhoto();
  const unsent = await phone.takePhoto();
  await phone.add("faults", { photoIds: [unsent] });
  const drafted = await phone.takePhoto();
  await phone.draft("start", "first", { startPhotoId: drafted });
  await phone.launch();
  await phone.settle();
  expect([...phone.disk.documents.keys()]).toEqual(
    [refused, unsent, drafted].map((photoId) => `${driver.driverId}/${photoId}.jpg`),
  );
});

describe("a payslip", () => {
  async function issued() {
    const { phone, driver } = await scene();
    const payslip = { driverId: driver.driverId, month: "2026-10", netKwd: "325.750" };
    await server.admin("PUT", "/payslips", payslip);
    await phone.goOnline();
    const { pdfKey } = phone.workspace.reads.cached("payslips")![0]!;
    return { phone, open: () => phone.until(phone.workspace.files.pdfUri(pdfKey)) };
  }

  test("downloads on an expired token, and then opens offline", async () => {
    const { phone, open } = await issued();
    await server.call("PUT", "/stand-in/clock", { offsetMs: 16 * MINUTE_MS });
    await open();
    phone.goOffline();
    await phone.launch();
    await phone.settle();
    expect(Buffer.from(phone.disk.read(await open())!).toString("latin1")).toMatch(/^%PDF-/);
  });

  test.for<Mishap>([LOGIN_PAGE, errorAnswer(404), errorAnswer(500), errorAnswer(200)])(
    "is never kept from %j",
    async (mishap) => {
      const { phone, open } = await issued();
      phone.network.strike("/files", mishap);
      await expect(open()).rejects.toMatchObject({ code: "no_connection" });
      expect(phone.disk.documents.size).toBe(0);
    },
  );
});
