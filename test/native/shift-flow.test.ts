import { expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { session } from "@/store/session";
import { camera } from "./fakes/camera";
import { disk } from "./fakes/disk";
import { gps } from "./fakes/gps";
import { changeNetwork, network, PHONE_SERVER_URL } from "./fakes/network";
import { stores } from "./fakes/stores";
import {
  activate,
  endApp,
  field,
  openApp,
  sees,
  shiftsOnServer,
  signOut,
  submitEnd,
  submitStart,
  tap,
  typeStart,
} from "./support/app";
import { eventually } from "./support/eventually";

test("a whole shift reaches the server, with two location requests and no other host", async () => {
  await activate();
  expect(gps.requests).toBe(0);
  await submitStart();
  await sees(/^Active since/, "Inside Shuwaikh depot");
  await endApp();
  await openApp();
  await submitEnd();
  await sees("140 km", "Everything is sent");

  await shiftsOnServer([
    {
      status: "closed",
      startCashKwd: "5.250",
      endCashKwd: "31.005",
      orderCount: 14,
      startInZone: true,
      endInZone: true,
      flags: [],
    },
  ]);
  expect(gps.requests).toBe(2);
  expect(network.requested.filter((url) => !url.startsWith(`${PHONE_SERVER_URL}/`))).toEqual([]);
  expect(disk.cached()).toEqual([]);
});

test("tokens are only in the secure store, and leave it on signing out", async () => {
  await activate();
  const [{ value, keychainAccessible }] = stores.secure.values();
  const tokens = [...value.matchAll(/Token":"([^"]+)/g)].map(([, token]) => token);
  expect(tokens).toHaveLength(2);
  for (const token of tokens) expect([...stores.plain].join()).not.toContain(token);
  expect(keychainAccessible).toBe("after first unlock, on this device only");

  await signOut();
  expect(stores.secure.size).toBe(0);
});

test("a shift whose location never comes is saved after 15 seconds, with the reason", async () => {
  await activate();
  gps.fixMs = Infinity;
  await submitStart();
  await sees("Checking location…");
  await eventually(() => expect(gps.requests).toBe(1));
  jest.advanceTimersByTime(15_000);
  await sees("No location: no signal within 15 seconds");
  await shiftsOnServer([{ startLat: null, startLng: null, startZoneOutcome: "timed_out" }]);
});

test("a denied camera says how to mend it, and keeps what was typed", async () => {
  await activate();
  camera.allowed = false;
  await typeStart();
  await sees(/^The camera is not allowed/);
  await tap("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();

  camera.allowed = true;
  await tap("Take photo");
  await sees("Retake");
  expect(screen.queryByText(/^The camera is not allowed/)).toBeNull();
  expect(await field("Odometer")).toHaveDisplayValue("12000");
});

test.each([
  ["the cache folder is purged", disk.purgeCache],
  ["the documents folder moves", disk.moveContainer],
])("a queued photo still shows and uploads after %s", async (_, mishap) => {
  await activate();
  changeNetwork({ connected: false });
  await submitStart();
  await sees("1 record waiting to send", "Offline");
  const { startPhotoId } = session.workspace.outbox.entries[0].payload;
  const taken = disk.read(await session.workspace.files.photoUri(startPhotoId));
  await endApp();

  mishap();
  await openApp();
  await tap(/Not sent yet/);
  const shown = await eventually(
    () =>
      screen.getAllByLabelText("Odometer photo").find(({ props }) => props.source).props.source[0],
  );
  expect(disk.read(shown.uri).equals(taken)).toBe(true);

  changeNetwork({ connected: true });
  await shiftsOnServer([{ startPhotoId }]);
  const { bytes } = await session.workspace.api.download(`/files/${startPhotoId}`, () => {});
  expect(taken.equals(bytes)).toBe(true);
});

test("an app that is ended behind the camera returns to its form, and on Android with the photo", async () => {
  await activate();
  camera.endsApp = true;
  await typeStart();
  await eventually(() => expect(camera.opened).toBe(1));
  await endApp();

  camera.endsApp = false;
  await openApp();
  expect(await field("Odometer")).toHaveDisplayValue("12000");
  expect(await field("Cash on hand")).toHaveDisplayValue("5.250");
  // iOS's camera runs inside the app, and ends with it.
  if (Platform.OS === "ios") await tap("Take photo");
  await sees("Retake");
  await tap("Start shift");
  await shiftsOnServer([{ status: "active", startOdometerKm: 12000, startCashKwd: "5.250" }]);
});
