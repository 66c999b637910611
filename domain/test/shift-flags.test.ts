import fc from "fast-check";
import { expect, test } from "vitest";
import { flagsOf } from "../src/shift-flags";
import { placeOf, type Place } from "../src/shift-steps";
import { NO_FIX_REASONS, SHIFT_FLAGS, shiftPayloadSchema } from "../src/wire/shift";
import { forAll } from "./support/property";
import { DEPOT, ended, FIX, started } from "./support/shifts";

test.for<[string, Place, string[]]>([
  ["inside", DEPOT, []],
  ["with no zones set", placeOf(FIX, []), []],
  ["outside", { fix: FIX, outcome: "outside", zone: null }, ["outside_zone"]],
  ["not located", placeOf("denied", []), ["no_location"]],
  ["mocked", { ...DEPOT, fix: { ...FIX, mocked: true } }, ["mocked_location"]],
  ["within 100 m", { ...DEPOT, fix: { ...FIX, accuracyM: 100 } }, []],
  ["within 101 m", { ...DEPOT, fix: { ...FIX, accuracyM: 101 } }, ["poor_accuracy"]],
])("a start or an end %s", ([, place, flags]) => {
  expect(started({}, place).flags).toEqual(flags);
  expect(ended(started(), {}, place).flags).toEqual(flags);
});

test.for(NO_FIX_REASONS)("with no fix (%s) a shift is sound, with its reason", (reason) => {
  const place = placeOf(reason, []);
  expect(shiftPayloadSchema.parse(ended(started({}, place), {}, place))).toMatchObject({
    ...{ startLat: null, startLng: null, startInZone: false, startZoneOutcome: reason },
    ...{ endLat: null, endLng: null, endInZone: false, endZoneOutcome: reason },
  });
});

test("an end before the start, or over 1,000 km on, is flagged", () => {
  const shift = started();
  expect(ended(shift, { endAt: shift.startAt, endOdometerKm: 13_000 }).flags).toEqual([]);
  expect(ended(shift, { endAt: "2026-10-05T07:59:59+03:00" }).flags).toEqual(["clock_off"]);
  expect(ended(shift, { endOdometerKm: 13_001 }).flags).toEqual(["odometer_jump"]);
});

test("a flag once known is never dropped or doubled", () => {
  forAll(fc.array(fc.constantFrom(...SHIFT_FLAGS)), (known) =>
    expect(flagsOf(started(), known).sort()).toEqual([...new Set(known)].sort()),
  );
});
