import { and, eq, getTableColumns, isNotNull, isNull, type SQL } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { Database } from "../../database/database";
import { assignments, vehicles } from "../../database/schema/fleet";
import { drivers } from "../../database/schema/people";
import type { Change } from "../audit/changes";
import { conflict } from "../conflict";
import { requireOwned, type Books } from "../owned";
import type { Employee } from "../wire/drivers";

export type DriverRow = typeof drivers.$inferSelect;

export const HAS_STATUS: Record<Employee["status"], SQL | undefined> = {
  invited: and(isNull(drivers.endedAt), isNull(drivers.activatedAt)),
  active: and(isNull(drivers.endedAt), isNotNull(drivers.activatedAt)),
  ended: isNotNull(drivers.endedAt),
};

function statusOf({ activatedAt, endedAt }: DriverRow): Employee["status"] {
  if (endedAt) return "ended";
  return activatedAt ? "active" : "invited";
}

export function requireDriver(books: Books, id: string): Promise<DriverRow> {
  return requireOwned(books, drivers, id, "The driver");
}

/** Nothing would erase words or a document that the company adds once the driver's account is gone. */
export async function requireAddressee(change: Change, id: string, words: unknown): Promise<void> {
  const { phone } = await requireDriver(change, id);
  if (words && phone === null) {
    const message = "The driver's account has been erased. Leave out the note, comment or PDF.";
    throw conflict("account_erased", message);
  }
}

export function newDriver({ companyId, now }: Change, fullName: string, phone: string): DriverRow {
  return {
    id: randomUUID(),
    companyId,
    personId: null,
    fullName,
    phone,
    invitationLanguage: "en",
    residencyExpiry: null,
    licenceExpiry: null,
    createdAt: now,
    activatedAt: null,
    endedAt: null,
  };
}

export async function readEmployees(
  database: Database,
  { where, orderBy = [], limit = 1 }: { where: SQL | undefined; orderBy?: SQL[]; limit?: number },
): Promise<Employee[]> {
  const rows = await database
    .select({ ...getTableColumns(drivers), vehicleId: vehicles.id, plate: vehicles.plate })
    .from(drivers)
    .leftJoin(assignments, eq(assignments.driverId, drivers.id))
    .leftJoin(vehicles, eq(vehicles.id, assignments.vehicleId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => ({
    id: row.id,
    fullName: row.fullName,
    phone: row.phone,
    language: row.invitationLanguage,
    status: statusOf(row),
    residencyExpiry: row.residencyExpiry,
    licenceExpiry: row.licenceExpiry,
    vehicleId: row.vehicleId,
    plate: row.plate,
    createdAt: row.createdAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
  }));
}
