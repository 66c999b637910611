import { and, eq, isNull } from "drizzle-orm";
import type { InvitationsService } from "../../accounts/invitations.service";
import { assignments } from "../../database/schema/fleet";
import { drivers, invitations } from "../../database/schema/people";
import type { DriverLine } from "../../imports/layouts";
import type { Change } from "../audit/changes";
import { batches, changedFields, insertMany, Tally } from "../bulk";
import { newDriver, type DriverRow } from "../drivers/employees";
import type { ImportOutcome } from "../wire/imports";

async function invite(
  change: Change,
  service: InvitationsService,
  uninvited: DriverRow[],
): Promise<ImportOutcome["invitations"]> {
  const codes = [];
  for await (const batch of batches(uninvited)) {
    const issued = await service.invite(batch, change.database);
    for (const [index, { driverId: id, code, expiresAt }] of issued.entries()) {
      const { fullName = "", phone = null } = batch[index] ?? {};
      codes.push({ id, fullName, phone, code, codeExpiresAt: expiresAt.toISOString() });
      change.audit("driver.invite", id);
    }
  }
  return codes;
}

/** A driver is known by their number. A code that still works is left alone, unless new ones are asked for. */
export async function storeDrivers(
  change: Change,
  lines: readonly DriverLine[],
  service: InvitationsService,
  newCodes: boolean,
): Promise<ImportOutcome> {
  const { database, companyId, now, audit } = change;
  const staff = await database
    .select({ driver: drivers, vehicleId: assignments.vehicleId, codeEnd: invitations.expiresAt })
    .from(drivers)
    .leftJoin(assignments, eq(assignments.driverId, drivers.id))
    .leftJoin(invitations, eq(invitations.driverId, drivers.id))
    .where(and(eq(drivers.companyId, companyId), isNull(drivers.endedAt)));
  const byPhone = new Map(staff.map((stored) => [stored.driver.phone, stored]));

  const tally = new Tally();
  const changed: DriverRow[] = [];
  const assigned: (typeof assignments.$inferSelect)[] = [];
  const uninvited: DriverRow[] = [];
  let keptCodes = 0;
  for (const line of lines) {
    const { vehicleId, ...details } = line;
    const stored = byPhone.get(line.phone);
    const before = stored && { ...stored.driver, vehicleId: stored.vehicleId };
    const driver = {
      ...(stored?.driver ?? newDriver(change, line.fullName, line.phone)),
      ...details,
    };
    if (tally.differs(before, line)) {
      changed.push(driver);
      if (vehicleId) assigned.push({ driverId: driver.id, vehicleId });
      const fields = before && changedFields(before, line);
      audit(before ? "driver.change" : "driver.add", driver.id, { fields, vehicleId });
    }
    if (driver.activatedAt) continue;
    if (!newCodes && stored?.codeEnd && stored.codeEnd > now) keptCodes += 1;
    else uninvited.push(driver);
  }

  // Activation and erasure write the other columns, and do not wait their turn.
  await insertMany(database, drivers, changed, [drivers.id], {
    only: ["fullName", "invitationLanguage", "residencyExpiry", "licenceExpiry"],
    where: isNull(drivers.endedAt),
  });
  await insertMany(database, assignments, assigned, [assignments.driverId]);
  const keptNote = `Unused codes that were given earlier and still work: ${keptCodes}. If they are lost, import again with --new-codes.`;
  return {
    ...tally.counts,
    notes: keptCodes > 0 ? [keptNote] : [],
    invitations: await invite(change, service, uninvited),
  };
}
