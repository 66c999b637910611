import { Injectable } from "@nestjs/common";
import { and, eq, isNull } from "drizzle-orm";
import { InvitationsService } from "../../accounts/invitations.service";
import { requirePhone } from "../../accounts/phone";
import { SessionsService } from "../../accounts/sessions.service";
import { Database, onlyRow } from "../../database/database";
import { pageClauses } from "../../database/paging";
import { replacedPhones } from "../../database/schema/admin";
import { assignments } from "../../database/schema/fleet";
import { drivers } from "../../database/schema/people";
import type { Admin } from "../access/admin.guard";
import { Changes, type Change } from "../audit/changes";
import { changedFields } from "../bulk";
import { conflict } from "../conflict";
import { requireVehicle } from "../fleet/vehicles.service";
import { matching } from "../owned";
import type * as wire from "../wire/drivers";
import { HAS_STATUS, newDriver, readEmployees, requireDriver, type DriverRow } from "./employees";

async function requireEmployed(change: Change, id: string): Promise<DriverRow & { phone: string }> {
  const driver = await requireDriver(change, id);
  if (driver.endedAt || !driver.phone) {
    throw conflict("employment_ended", "This employment has ended. Invite the driver anew.");
  }
  return { ...driver, phone: driver.phone };
}

async function requireUnusedPhone({ database, companyId }: Change, phone: string): Promise<void> {
  const [holder] = await readEmployees(database, {
    where: and(eq(drivers.companyId, companyId), eq(drivers.phone, phone), isNull(drivers.endedAt)),
  });
  if (holder) throw conflict("already_exists", `${holder.fullName} has this number.`, holder);
}

async function assign(change: Change, driverId: string, vehicleId: string | null): Promise<void> {
  await change.database.delete(assignments).where(eq(assignments.driverId, driverId));
  if (vehicleId) {
    await requireVehicle(change, vehicleId);
    await change.database.insert(assignments).values({ driverId, vehicleId });
  }
  change.audit("driver.assign", driverId, { vehicleId });
}

function columnsOf(given: wire.EmployeeChange): Partial<DriverRow> {
  const { fullName, language, residencyExpiry, licenceExpiry } = given;
  return { fullName, invitationLanguage: language, residencyExpiry, licenceExpiry };
}

async function readEmployee({ database }: Change, id: string): Promise<wire.Employee> {
  return onlyRow(await readEmployees(database, { where: eq(drivers.id, id) }));
}

/** Nothing here reads a person's own row, so no reply can show whether another company knows them. */
@Injectable()
export class EmployeesService {
  constructor(
    private readonly database: Database,
    private readonly changes: Changes,
    private readonly invitations: InvitationsService,
    private readonly sessions: SessionsService,
  ) {}

  async list({ companyId }: Admin, query: wire.EmployeeQuery): Promise<wire.Employee[]> {
    const owner = eq(drivers.companyId, companyId);
    const filter = and(
      matching(drivers.phone, query.phone && requirePhone(query.phone)),
      query.status && HAS_STATUS[query.status],
    );
    const list = { table: drivers, time: drivers.createdAt, owner, filter };
    return readEmployees(this.database, await pageClauses(this.database, list, query));
  }

  invite(admin: Admin, given: wire.NewEmployee): Promise<wire.InvitedEmployee> {
    const phone = requirePhone(given.phone);
    return this.changes.make(admin, async (change) => {
      await requireUnusedPhone(change, phone);
      const driver = newDriver(change, given.fullName, phone);
      await change.database.insert(drivers).values({ ...driver, ...columnsOf(given) });
      change.audit("driver.add", driver.id);
      if (given.vehicleId) await assign(change, driver.id, given.vehicleId);
      return this.withNewCode(change, driver.id);
    });
  }

  reinvite(admin: Admin, id: string): Promise<wire.InvitedEmployee> {
    return this.changes.make(admin, async (change) => {
      await requireEmployed(change, id);
      return this.withNewCode(change, id);
    });
  }

  /**
   * A new number moves the employment and never the person, or a company could sign in as them.
   * It is tied to a person again only when the number's holder activates the new invitation.
   */
  change(admin: Admin, id: string, given: wire.EmployeeChange): Promise<wire.ChangedEmployee> {
    const phone = given.phone && requirePhone(given.phone);
    return this.changes.make(admin, async (change) => {
      const columns = { ...columnsOf(given), phone };
      const stored = await requireEmployed(change, id);
      const fields = changedFields<DriverRow>(stored, columns);
      const isNewPhone = phone !== undefined && fields.includes("phone");
      if (isNewPhone) {
        await requireUnusedPhone(change, phone);
        await this.sessions.endAll(id, change.database);
        columns.activatedAt = null;
      }
      if (fields.length > 0) {
        await change.database.update(drivers).set(columns).where(eq(drivers.id, id));
        change.audit("driver.change", id, { fields });
      }
      if (given.vehicleId !== undefined) await assign(change, id, given.vehicleId);
      if (!isNewPhone) return readEmployee(change, id);
      const invited = await this.withNewCode(change, id);
      const replaced = { driverId: id, phone: stored.phone };
      await change.database.insert(replacedPhones).values(replaced).onConflictDoNothing();
      return invited;
    });
  }

  signOut(admin: Admin, id: string): Promise<wire.Employee> {
    return this.changes.make(admin, async (change) => {
      await requireDriver(change, id);
      await this.sessions.endAll(id, change.database);
      change.audit("driver.sign_out", id);
      return readEmployee(change, id);
    });
  }

  /** The driver stays signed in, so that records made before the end can still arrive. */
  end(admin: Admin, id: string): Promise<wire.Employee> {
    return this.changes.make(admin, async (change) => {
      const { endedAt } = await requireDriver(change, id);
      if (!endedAt) {
        await change.database
          .update(drivers)
          .set({ endedAt: change.now })
          .where(eq(drivers.id, id));
        change.audit("driver.end", id);
        await assign(change, id, null);
      }
      return readEmployee(change, id);
    });
  }

  private async withNewCode(change: Change, id: string): Promise<wire.InvitedEmployee> {
    const employee = await readEmployee(change, id);
    const { code, expiresAt } = onlyRow(await this.invitations.invite([employee], change.database));
    change.audit("driver.invite", id);
    return { ...employee, code, codeExpiresAt: expiresAt.toISOString(), sms: "not_asked" };
  }
}
