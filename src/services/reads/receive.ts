import { DEFAULT_PAGE_SIZE } from "@driver-shifts/domain/limits";
import { driverSchema } from "@driver-shifts/domain/wire/driver";
import type { OutboxEntry } from "../outbox/entry";
import { balanceAfter, isSettled, newestFirst, vehicleAfter } from "./overlay";
import type { Reads } from "./reads";
import { listOf, RESOURCES, type AnyRecord, type ResourceName, type Resources } from "./resources";

/** The active shift leads its page, as it does the server's, however wrong the clock was at its start. */
function isActive(record: AnyRecord): boolean {
  return "status" in record && record.status === "active";
}

/** A slow reply can be overtaken by a read that already has what happened next. */
function isOlder(copy: AnyRecord, known: AnyRecord): boolean {
  if ("version" in copy && "version" in known) return copy.version < known.version;
  return isSettled(known) && !isSettled(copy);
}

/**
 * Puts the server's copy of a sent record into the cached reads, so that the screens stay right
 * if the signal goes before they can be read again. Returns the reads that it touched.
 */
export async function receive(
  reads: Reads,
  entry: OutboxEntry,
  copy: unknown,
): Promise<ResourceName[]> {
  const list = listOf(entry);
  if (list === undefined) {
    const driver = driverSchema.safeParse(copy).data;
    if (!driver) return ["driver"];
    // Only what this entry set: the rest may be older than a reply that overtook this one.
    const set = Object.entries(driver).filter(([field]) => field in (entry.payload as object));
    await reads.amend("driver", (cached = driver) => ({ ...cached, ...Object.fromEntries(set) }));
    return ["driver", "offers"];
  }
  const received = RESOURCES[list].schema.safeParse(copy === null ? [] : [copy]).data;
  if (received === undefined) return [list];
  let [record]: readonly (AnyRecord | undefined)[] = received;

  await reads.amend(list, (cached: readonly AnyRecord[] = []) => {
    const known = cached.find(({ id }) => id === entry.entityId);
    if (record && known && isOlder(record, known)) record = known;
    return cached
      .filter((other) => other !== known)
      .concat(record ?? [])
      .sort((a, b) => Number(isActive(b)) - Number(isActive(a)) || newestFirst(a, b))
      .slice(0, Math.max(DEFAULT_PAGE_SIZE, cached.length)) as Resources[typeof list];
  });
  if (record && "startAt" in record) {
    const shift = record;
    await reads.amend("vehicle", (vehicle) => vehicle && vehicleAfter(vehicle, shift));
    return [list, "vehicle"];
  }
  if (list === "expenses") {
    const changed = new Map([[entry.entityId, record && "kind" in record ? record : null]]);
    await reads.amend("balance", (balance) => balance && balanceAfter(balance, changed));
    return [list, "balance"];
  }
  return [list];
}
