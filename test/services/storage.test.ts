import { DAY_MS } from "@driver-shifts/domain/calendar";
import {
  DEFAULT_PAGE_SIZE,
  MAX_TEXT_LENGTH,
  MAX_ZONE_VERTICES,
} from "@driver-shifts/domain/limits";
import { describe, expect, test } from "vitest";
import { INSIDE } from "../support/stand-in";
import { Killed } from "./support/fake-device";
import { ANDROID_STORE_BYTES } from "./support/fake-disk";
import { onServer, scene } from "./support/scene";
import type { Screens } from "./support/screens";

function keysWith({ disk }: Screens, part: string) {
  return [...disk.values.keys()].filter((key) => key.includes(part));
}

describe("an app killed", () => {
  test("at each storage write of a start leaves the form or one shift, never both", async () => {
    let wasKilled = true;
    for (let moment = 1; wasKilled; moment += 1) {
      const { phone } = await scene();
      const photoId = await phone.takePhoto();
      phone.killIn = moment;
      await phone
        .startShift(12_010, photoId)
        .catch((error) => expect(error).toBeInstanceOf(Killed));
      await phone.settle();
      wasKilled = !phone.isAlive;
      phone.killIn = Infinity;
      await phone.launch();
      const draft = phone.workspace.drafts.get("start");
      expect(draft?.values).toEqual(
        moment < 3 ? { startOdometerKm: 12_010, startPhotoId: photoId } : undefined,
      );
      if (draft) await phone.startShift(12_010, photoId);
      expect([phone.day.name, phone.floorKm]).toEqual(["active", 12_010]);
      await phone.settle();
      await phone.network.deliverLate();
      expect(await onServer("shifts")).toMatchObject([{ startPhotoId: photoId }]);
    }
  });

  test("just after a save does not give that record's id to the next one", async () => {
    const { phone } = await scene();
    phone.killIn = 3;
    await expect(phone.add("expenses")).rejects.toThrow(Killed);
    await phone.launch();
    await phone.withdraw("expenses", phone.records("expenses")[0]!.id);
    await phone.settle();
    await phone.add("expenses", { note: "the next one" });
    await phone.settle();
    expect(await onServer("expenses")).toMatchObject([{ note: "the next one" }]);
  });

  test("behind the camera returns to that field, once", async () => {
    const { phone } = await scene();
    const capture = { field: "startPhotoId", href: "/shift/start" };
    await phone.until(phone.workspace.drafts.beginCapture(capture));
    for (const expected of [capture, undefined]) {
      await phone.launch();
      await phone.settle();
      expect(phone.workspace.drafts.interruptedCapture).toEqual(expected);
    }
  });
});

describe.for(["full", "jammed"] as const)("a disk that is %s", (room) => {
  test("rejects a save, keeps the form, and takes it once there is room", async () => {
    const { phone } = await scene();
    phone.disk.room = room;
    await expect(phone.add("expenses", { note: "typed" })).rejects.toThrow("No space left");
    await phone.settle();
    expect([phone.entries, phone.list("expenses"), phone.network.sent]).toEqual([[], [], []]);
    const draft = phone.workspace.unspentDraft("expenses", "new");
    expect(draft?.values).toEqual({ note: "typed" });
    phone.disk.room = "free";
    expect(await phone.add("expenses")).toBe(draft?.recordId);
  });

  test("lets the queue drain, and forgets no shift at a restart without signal", async () => {
    const { phone } = await scene();
    phone.goOffline();
    await phone.startShift();
    await phone.endShift(12_100);
    await phone.startShift(12_110);
    phone.disk.room = room;
    await phone.goOnline();
    expect(phone.entries).toEqual([]);

    phone.goOffline();
    await phone.launch();
    expect([phone.day.name, phone.floorKm]).toEqual(["active", 12_110]);
    phone.disk.room = "free";
    await phone.goOnline();
    expect(keysWith(phone, "/outbox/")).toEqual([]);
    expect(await onServer("shifts")).toMatchObject([{ flags: [] }, { flags: [] }]);
  });
});

describe("Android's limits", () => {
  test("a store that the queue has filled is freed by sending it", async () => {
    const { phone } = await scene();
    phone.goOffline();
    for (let count = 0; count < 80; count += 1) await phone.add("supplies");
    await phone.settle();
    phone.disk.storeLimit = phone.disk.storeBytes;
    await expect(phone.add("supplies")).rejects.toThrow("SQLITE_FULL");
    await phone.goOnline();
    expect(keysWith(phone, "/outbox/")).toEqual([]);
    await phone.add("supplies");
    await phone.settle();
    expect(await onServer("supplies")).toHaveLength(81);
  });

  test("a value too large to be read back is not stored", async () => {
    const { phone } = await scene();
    phone.goOffline();
    await phone.startShift();
    await phone.draft("fault", "new", { description: "আ".repeat(800_000) });
    await phone.launch();
    expect(phone.day.name).toBe("active");
  });

  test("hold 20,000 zone vertices and a month offline, and history stays bounded", async () => {
    const ring = Array.from({ length: MAX_ZONE_VERTICES - 1 }, (_, index) => {
      const angle = (2 * Math.PI * index) / MAX_ZONE_VERTICES;
      return [INSIDE.longitude + Math.cos(angle) / 7, INSIDE.latitude + Math.sin(angle) / 7];
    });
    const geometry = { type: "Polygon", coordinates: [[...ring, ring[0]]] };
    const { phone } = await scene({ zones: { features: [{ geometry }] } });
    const longest = "আ".repeat(MAX_TEXT_LENGTH);
    const bytesAfterSync = [];
    for (let month = 0; month < 2; month += 1) {
      phone.goOffline();
      for (let shift = 0; shift < 2 * 31; shift += 1) {
        await phone.startShift();
        await phone.add("inspections");
        await phone.add("expenses", { note: longest, receiptPhotoId: await phone.takePhoto() });
        await phone.endShift(phone.floorKm + 90);
        await phone.wait(DAY_MS / 2);
      }
      await phone.launch();
      expect(phone.entries).toHaveLength(2 * 31 * 4);
      expect(phone.workspace.reads.cached("zones")).toHaveLength(1);
      expect(phone.disk.storeBytes).toBeLessThan(ANDROID_STORE_BYTES / 2);
      await phone.goOnline();
      await phone.launch();
      await phone.settle();
      expect(phone.entries).toEqual([]);
      expect(phone.list("shifts")).toHaveLength(DEFAULT_PAGE_SIZE);
      expect(phone.disk.documents.size).toBe(20);
      bytesAfterSync.push(phone.disk.storeBytes);
    }
    expect(bytesAfterSync[1]).toBeLessThan(bytesAfterSync[0]! * 1.01);
    expect(await onServer("shifts")).toMatchObject(Array(4 * 31).fill({ startInZone: true }));
  });
});

describe.for<[string, (text: string) => string]>([
  ["cut short", (text) => text.slice(0, -5)],
  ["of a newer format", (text) => text.replace('"format":1', '"format":2')],
  ["of another shape", (text) => text.replace(/"(payload|plate|values)":/, '"$1":null,"was":')],
])("a stored value %s", ([, spoil]) => {
  function spoilFirst(phone: Screens, part: string) {
    const [key = ""] = keysWith(phone, part);
    const text = spoil(phone.disk.values.get(key)!);
    phone.disk.values.set(key, text);
    return text;
  }

  test("in the outbox is counted and kept with its photo, and the rest is sent", async () => {
    const { phone } = await scene();
    phone.goOffline();
    await phone.add("expenses", { receiptPhotoId: await phone.takePhoto() });
    const id = await phone.add("expenses");
    await phone.settle();
    const text = spoilFirst(phone, "/outbox/");
    await phone.launch();
    await phone.goOnline();
    expect(phone.workspace.outbox.unreadableCount).toBe(1);
    expect([...phone.disk.values.values()]).toContain(text);
    expect(phone.disk.documents.size).toBe(1);
    expect(await onServer("expenses")).toMatchObject([{ id }]);
  });

  test("elsewhere is set aside before its place is taken", async () => {
    const { phone } = await scene();
    await phone.draft("expenses", "new", { note: "half typed" });
    const texts = [spoilFirst(phone, "/read/vehicle"), spoilFirst(phone, "/draft/")];
    await phone.launch();
    expect(phone.workspace.reads.cached("vehicle")).toBeUndefined();
    await phone.settle();
    await phone.add("expenses");
    await phone.settle();
    await phone.launch();
    expect(phone.floorKm).toBe(12_000);
    expect(keysWith(phone, "/unreadable/").map((key) => phone.disk.values.get(key))).toEqual(texts);
  });
});
