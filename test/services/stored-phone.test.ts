import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, test, vi } from "vitest";
import { RESOURCE_NAMES } from "@/services/reads/resources";
import { loadSettings, useSettings } from "@/store/settings";
import { Chance } from "./support/chance";
import { onServer, server } from "./support/scene";
import { Screens } from "./support/screens";

const devicePorts = vi.hoisted(() => ({}));
vi.mock("@/services/device/ports", () => ({ devicePorts }));
vi.mock("@/services/device/fonts", () => ({ loadFonts: vi.fn() }));
vi.mock("@/services/device/system", () => ({ phoneLanguage: () => "en" }));
vi.mock("@/i18n/i18n", () => ({ speak: vi.fn() }));

const FIXTURES = new URL("fixtures/", import.meta.url);

function phoneWith(text: string) {
  const { session, values, files } = JSON.parse(text);
  const phone = new Screens(server, new Chance(1));
  phone.disk.secret = session;
  for (const key in values) phone.disk.values.set(key, values[key]);
  for (const path in files) phone.disk.documents.set(path, Buffer.from(files[path], "base64"));
  phone.goOffline();
  return phone;
}

describe.for(readdirSync(FIXTURES))("%s", (name) => {
  const text = readFileSync(new URL(name, FIXTURES), "utf8");

  test("opens whole, without a network", async () => {
    const phone = phoneWith(text);
    await phone.launch();
    await phone.settle();
    const { workspace } = phone;
    expect(workspace.driver).toMatchObject({ fullName: "Imran Khalid", language: "ur" });
    expect(RESOURCE_NAMES.filter((read) => workspace.reads.cached(read) === undefined)).toEqual([]);
    expect([phone.entries.length, workspace.outbox.unreadableCount]).toEqual([9, 0]);
    expect(phone.entries.slice(0, 2)).toMatchObject([{ state: "refused" }, { attempts: 1 }]);
    expect(phone.floorKm).toBe(12_140);
    expect(workspace.unspentDraft("expense", "new")?.values).toMatchObject({ amountKwd: "٢٫٥" });
    expect(workspace.reads.contact.getState().lastSyncAt).not.toBeNull();
    expect(phone.disk).toEqual(phoneWith(text).disk);

    Object.assign(devicePorts, phone.boot());
    await phone.until(loadSettings());
    expect(useSettings.getState()).toMatchObject({ language: "ur", theme: "dark" });
  });

  test("has a queue that today's server takes", async () => {
    const old = phoneWith(text);
    await old.launch();
    const [driver] = (await server.reset()).invitations;
    const phone = phoneWith(
      text
        .replaceAll(old.workspace.driver.id, driver.driverId)
        .replaceAll(old.vehicle.id, driver.vehicleId),
    );
    await phone.signIn(driver);
    await phone.goOnline();
    // The start's photo went to the server of that day, so this one asks for it, and Retry sends it.
    phone.retry(phone.entries.find(({ reason }) => reason === "photo_missing")!);
    await phone.settle();
    expect(phone.entries).toMatchObject([{ reason: "photo_not_an_image" }]);
    expect(await onServer("shifts")).toMatchObject([{ distanceKm: 140 }]);
    expect(await onServer("faults")).toMatchObject([{ photoIds: [expect.any(String)] }]);
    expect(await onServer("requests")).toMatchObject([{ status: "cancelled" }]);
  });
});
