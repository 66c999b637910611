import { HOUR_MS } from "@driver-shifts/domain/calendar";
import { expect, jest, test } from "@jest/globals";
import { Platform } from "react-native";
import { locate } from "@/services/device/location";
import { INSIDE } from "../support/stand-in";
import { gps } from "./fakes/gps";

const FIX = { lat: INSIDE.latitude, lng: INSIDE.longitude, accuracyM: 12, mocked: false };

test.each([
  ["a fresh position", {}, FIX, 1],
  [
    "a simulated position, which only Android marks",
    { mocked: true },
    { ...FIX, mocked: Platform.OS === "android" },
    1,
  ],
  ["a position from 8 hours ago", { ageMs: 8 * HOUR_MS }, "unavailable", 1],
  [
    "coordinates that the system does not trust",
    { coords: { ...INSIDE, accuracy: -1 } },
    "unavailable",
    1,
  ],
  ["the system giving up", { coords: null }, "unavailable", 1],
  ["a denied permission", { allowed: false }, "denied", 0],
  ["location turned off", { switchedOn: false }, "services_off", 0],
])("%s", async (_, state, located, requests) => {
  Object.assign(gps, state);
  expect(await locate()).toEqual(located);
  expect(gps.requests).toBe(requests);
});

test("the 15 seconds start after the permission prompt", async () => {
  Object.assign(gps, { promptMs: 60_000, fixMs: Infinity });
  jest.useFakeTimers({ advanceTimers: false });
  const answered = jest.fn();
  void locate().then(answered);

  await jest.advanceTimersByTimeAsync(74_999);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledWith("timed_out");
});
