import { closeShift, openShift, placeOf } from "@driver-shifts/domain/shift-steps";
import type { Shift } from "@driver-shifts/domain/wire/shift";
import { freshRecord, recordChange } from "@/services/outbox/changes";
import { overlayVehicle, type Shown } from "@/services/reads/overlay";
import { LIST_ENTITIES, type ListRecord } from "@/services/reads/resources";
import type { Workspace } from "@/services/workspace";
import { INSIDE } from "../../support/stand-in";

// The changes that the forms make, with ordinary answers for whatever a test leaves open.

const FIX = { lat: INSIDE.latitude, lng: INSIDE.longitude, accuracyM: 8, mocked: false };
const CUSTODY = {
  status: "pending",
  note: "",
  direction: null,
  amountKwd: null,
  category: null,
  receiptPhotoId: null,
  itemName: null,
  quantity: null,
};
const NO_TERMS = { amountKwd: null, fromDate: null, toDate: null, fromTime: null, toTime: null };
const ORDINARY = {
  expenses: { ...CUSTODY, kind: "expense", amountKwd: "2.000", category: "fuel" },
  supplies: { ...CUSTODY, kind: "supply", itemName: "Delivery bag", quantity: 1 },
  faults: { status: "open", description: "The brakes squeal", severity: "high", photoIds: [] },
  inspections: { shiftId: null, items: [{ code: "tyres", ok: true, photoId: null }] },
  requests: {
    ...NO_TERMS,
    status: "pending",
    type: "advance",
    amountKwd: "50.000",
    reason: "Rent",
  },
};
export type Addable = keyof typeof ORDINARY;

function placeFor({ reads }: Workspace) {
  return placeOf(FIX, reads.cached("zones") ?? []);
}

export function newRecord<Name extends Addable>(
  { driver, reads }: Workspace,
  name: Name,
  fields: Partial<ListRecord<Name>> & { id: string },
) {
  const owners = { driverId: driver.id, vehicleId: reads.cached("vehicle")?.id };
  const record = { ...freshRecord(fields.id), ...owners, ...ORDINARY[name], ...fields };
  return recordChange(LIST_ENTITIES[name], "create", record as never);
}

export function shiftStart(
  workspace: Workspace,
  typed: Pick<Shift, "id" | "startAt" | "startOdometerKm" | "startPhotoId">,
) {
  const { driver, reads, outbox } = workspace;
  const vehicle = overlayVehicle(reads.cached("vehicle")!, outbox.entries);
  const opening = {
    ...typed,
    driverId: driver.id,
    vehicleId: vehicle.id,
    startFloorKm: vehicle.currentOdometerKm,
    startCashKwd: "5.250",
  };
  return recordChange("shift", "create", openShift(opening, placeFor(workspace)));
}

export function shiftEnd(
  workspace: Workspace,
  { record, onServer }: Pick<Shown<Shift>, "record" | "onServer">,
  typed: { endAt: string; endOdometerKm: number; slipPhotoId: string },
) {
  const report = { ...typed, endCashKwd: "42.750", orderCount: 23 };
  return recordChange("shift", "update", closeShift(record, report, placeFor(workspace)), onServer);
}
