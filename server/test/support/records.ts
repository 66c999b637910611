import { addDays, HOUR_MS, kuwaitDay } from "@driver-shifts/domain/calendar";
import { randomUUID } from "node:crypto";
import type { DriverClient } from "./client";

type Fields = Record<string, unknown>;
type Payload = { id: string } & Fields;

export function hoursAgo(hours: number) {
  return new Date(Date.now() - hours * HOUR_MS).toISOString();
}

export function inDays(days: number) {
  return addDays(kuwaitDay(Date.now()), days);
}

/** The payload that starts a shift, with its photo uploaded. */
export async function shiftStart(driver: DriverClient, fields: Fields = {}) {
  return {
    id: randomUUID(),
    vehicleId: driver.vehicleId,
    startAt: hoursAgo(9),
    startOdometerKm: 12_000,
    startCashKwd: "5.250",
    startPhotoId: (fields.startPhotoId as string) ?? (await driver.upload("odometer")),
    startLat: 29.33,
    startLng: 48.07,
    startInZone: false,
    ...fields,
  };
}

export async function shiftEnd(driver: DriverClient, start: Payload, fields: Fields = {}) {
  return {
    ...start,
    endAt: hoursAgo(1),
    endOdometerKm: 12_140,
    endCashKwd: "31.005",
    orderCount: 14,
    slipPhotoId: (fields.slipPhotoId as string) ?? (await driver.upload("slip")),
    endLat: 29.33,
    endLng: 48.07,
    endInZone: start.startInZone,
    ...fields,
  };
}

function newRecord(fields: Fields): Payload {
  return { id: randomUUID(), createdAt: hoursAgo(0), ...fields };
}

export function expense(fields: Fields = {}) {
  return newRecord({ kind: "expense", amountKwd: "2.000", category: "fuel", ...fields });
}

export function supply(fields: Fields = {}) {
  return newRecord({ kind: "supply", itemName: "Delivery bag", quantity: 2, ...fields });
}

export function fault({ vehicleId }: DriverClient, fields: Fields = {}) {
  const description = "The brakes squeal";
  return newRecord({ vehicleId, description, severity: "high", photoIds: [], ...fields });
}

export function inspection({ vehicleId }: DriverClient, fields: Fields = {}) {
  return newRecord({ vehicleId, items: [{ code: "tyres", ok: true }], ...fields });
}

export function leave(fields: Fields = {}) {
  const dates = { fromDate: inDays(3), toDate: inDays(5) };
  return newRecord({ type: "leave", reason: "A wedding", ...dates, ...fields });
}

/** Creates a record that has to be accepted, and gives the server's copy. */
export async function store(driver: DriverClient, entity: string, payload: Payload, op = "create") {
  return (await driver.ok("POST", "/sync", { entity, entityId: payload.id, op, payload })).record;
}
