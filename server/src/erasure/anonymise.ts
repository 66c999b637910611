import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../database/database";
import { certificates, ratings } from "../database/schema/career";
import { assignments } from "../database/schema/fleet";
import { operations } from "../database/schema/operations";
import { drivers, invitations } from "../database/schema/people";
import { custodyItems, faultReports, hrRequests } from "../database/schema/records";
import { shifts } from "../database/schema/shifts";

/** Ends an employment, and leaves the company its money and distance figures with nothing that names or places a person. */
export async function anonymise(transaction: Database, driverId: string, now: Date): Promise<void> {
  await transaction
    .update(drivers)
    .set({
      fullName: "",
      phone: null,
      invitationLanguage: "en",
      residencyExpiry: null,
      licenceExpiry: null,
      endedAt: sql`coalesce(${drivers.endedAt}, ${now.toISOString()})`,
    })
    .where(eq(drivers.id, driverId));
  await transaction
    .update(shifts)
    .set({
      status: "closed",
      startLat: null,
      startLng: null,
      startAccuracyM: null,
      startZone: null,
      endLat: null,
      endLng: null,
      endAccuracyM: null,
      endZone: null,
    })
    .where(eq(shifts.driverId, driverId));

  // Anything that somebody typed may hold a name.
  await transaction
    .update(custodyItems)
    .set({ itemName: null, note: "", companyNote: "" })
    .where(eq(custodyItems.driverId, driverId));
  await transaction
    .update(faultReports)
    .set({ description: "", companyNote: "" })
    .where(eq(faultReports.driverId, driverId));
  await transaction
    .update(hrRequests)
    .set({ reason: "", companyNote: "" })
    .where(eq(hrRequests.driverId, driverId));
  await transaction
    .update(hrRequests)
    .set({ status: "cancelled", version: sql`${hrRequests.version} + 1` })
    .where(and(eq(hrRequests.driverId, driverId), eq(hrRequests.status, "pending")));

  for (const table of [assignments, certificates, invitations, operations, ratings]) {
    await transaction.delete(table).where(eq(table.driverId, driverId));
  }
}
