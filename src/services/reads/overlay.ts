import { isEditable } from "@driver-shifts/domain/editing";
import { readingAfter } from "@driver-shifts/domain/odometer";
import type { CashBalance, CustodyItem } from "@driver-shifts/domain/wire/custody";
import type { Driver } from "@driver-shifts/domain/wire/driver";
import type { Shift } from "@driver-shifts/domain/wire/shift";
import type { Vehicle } from "@driver-shifts/domain/wire/vehicle";
import type { OutboxEntry } from "../outbox/entry";
import { LIST_ENTITIES, listOf, type AnyRecord, type ListName, type ListRecord } from "./resources";

// What a screen shows is the server's copy with the unsent entries laid over it. There is no third copy to drift.

export type SyncState = "queued" | "synced" | "failed";

export interface Shown<Value> {
  record: Value;
  syncState: SyncState;
  /** The server's copy, if it has one. */
  onServer: Value | undefined;
}

interface Unsent<Value> {
  record: Value;
  deleted: boolean;
  failed: boolean;
}

function timeOf(record: AnyRecord): string {
  return "startAt" in record ? record.startAt : record.createdAt;
}

export function newestFirst(a: AnyRecord, b: AnyRecord): number {
  const [first, second] = [timeOf(a), timeOf(b)];
  return (first === second ? a.id < b.id : first < second) ? 1 : -1;
}

/** Once a record is ended or decided on the server, no unsent change can alter it. */
export function isSettled(record: AnyRecord): boolean {
  if ("endAt" in record) return record.endAt !== null;
  return "status" in record && record.status !== "new" && !isEditable(record);
}

/** Each record's newest unsent state, in the order in which the records were first saved. */
function unsentIn<Name extends ListName>(
  name: Name,
  entries: readonly OutboxEntry[],
): Map<string, Unsent<ListRecord<Name>>> {
  const unsent = new Map<string, Unsent<ListRecord<Name>>>();
  for (const entry of entries) {
    if (entry.entity !== LIST_ENTITIES[name] || listOf(entry) !== name) continue;
    unsent.set(entry.entityId, {
      record: entry.payload as ListRecord<Name>,
      // A cancelled request stays in its list.
      deleted: entry.op === "delete" && name !== "requests",
      failed: entry.state !== "queued" || unsent.get(entry.entityId)?.failed === true,
    });
  }
  return unsent;
}

export function overlayList<Name extends ListName>(
  name: Name,
  fromServer: readonly ListRecord<Name>[],
  entries: readonly OutboxEntry[],
): Shown<ListRecord<Name>>[] {
  const shown = new Map<string, Shown<ListRecord<Name>>>(
    fromServer.map((record) => [record.id, { record, syncState: "synced", onServer: record }]),
  );
  for (const [id, { record, deleted, failed }] of unsentIn(name, entries)) {
    const onServer = shown.get(id)?.onServer;
    if (onServer && isSettled(onServer)) continue;
    if (deleted) shown.delete(id);
    else shown.set(id, { record, onServer, syncState: failed ? "failed" : "queued" });
  }
  return [...shown.values()].sort((a, b) => newestFirst(a.record, b.record));
}

export function vehicleAfter(vehicle: Vehicle, shift: Shift): Vehicle {
  if (shift.vehicleId !== vehicle.id) return vehicle;
  return { ...vehicle, currentOdometerKm: readingAfter(vehicle.currentOdometerKm, shift) };
}

/** The vehicle at the higher of the server's reading and the phone's own unsent ones. */
export function overlayVehicle(vehicle: Vehicle, entries: readonly OutboxEntry[]): Vehicle {
  return [...unsentIn("shifts", entries).values()].reduce(
    (known, { record }) => vehicleAfter(known, record),
    vehicle,
  );
}

/** `changed` holds expenses by id, with null for a deleted one. */
export function balanceAfter(
  balance: CashBalance,
  changed: ReadonlyMap<string, CustodyItem | null>,
): CashBalance {
  const nowPending = [...changed.values()].flatMap((expense) =>
    expense?.status === "pending" && expense.amountKwd !== null
      ? { id: expense.id, amountKwd: expense.amountKwd }
      : [],
  );
  return {
    ...balance,
    pendingExpenses: [
      ...balance.pendingExpenses.filter(({ id }) => !changed.has(id)),
      ...nowPending,
    ],
  };
}

/** `expenses` is the server's list, which shows that one whose reply was lost has been decided since. */
export function overlayBalance(
  balance: CashBalance,
  entries: readonly OutboxEntry[],
  expenses: readonly CustodyItem[] = [],
): CashBalance {
  // An edit counts only while the server still has the expense as pending, or does not have it at all.
  const open = new Set([
    ...balance.pendingExpenses.map(({ id }) => id),
    ...entries.filter(({ op }) => op === "create").map(({ entityId }) => entityId),
  ]);
  for (const { id } of expenses.filter(isSettled)) open.delete(id);
  const unsent = [...unsentIn("expenses", entries)].filter(([id]) => open.has(id));
  return balanceAfter(
    balance,
    new Map(unsent.map(([id, { record, deleted }]) => [id, deleted ? null : record])),
  );
}

export function overlayDriver(driver: Driver, entries: readonly OutboxEntry[]): Driver {
  return entries
    .filter(({ entityId, state }) => entityId === driver.id && state !== "refused")
    .reduce((known, { payload }) => Object.assign({}, known, payload), driver);
}
