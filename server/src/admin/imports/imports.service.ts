import { Injectable } from "@nestjs/common";
import { InvitationsService } from "../../accounts/invitations.service";
import { Database } from "../../database/database";
import * as layouts from "../../imports/layouts";
import type { TableLayout } from "../../imports/tables/rows";
import { readTable } from "../../imports/tables/table";
import { quoted } from "../../imports/values/unreadable";
import { readGeoJson } from "../../imports/zones/geojson";
import type { Admin } from "../access/admin.guard";
import { Changes, type Change } from "../audit/changes";
import { setPayslips, setRatings } from "../career/monthly";
import { setZones } from "../fleet/zone-changes";
import type * as wire from "../wire/imports";
import { readRegister } from "./register";
import { storeDrivers } from "./store-drivers";
import { storeVehicles } from "./store-vehicles";

/** Carries a dry run's report out of the transaction that it undoes. */
class Rehearsed extends Error {
  constructor(readonly report: wire.ImportReport) {
    super("A dry run stores nothing.");
  }
}

@Injectable()
export class ImportsService {
  constructor(
    private readonly database: Database,
    private readonly changes: Changes,
    private readonly invitations: InvitationsService,
  ) {}

  vehicles(admin: Admin, file: Buffer, query: wire.TableQuery): Promise<wire.ImportReport> {
    return this.fromTable(admin, file, query, layouts.VEHICLE_LAYOUT, storeVehicles);
  }

  async drivers(
    admin: Admin,
    file: Buffer,
    query: wire.DriverTableQuery,
  ): Promise<wire.ImportReport> {
    const layout = layouts.driverLayout(await readRegister(this.database, admin.companyId));
    return this.fromTable(admin, file, query, layout, (change, lines) =>
      storeDrivers(change, lines, this.invitations, query.newCodes),
    );
  }

  async payslips(
    admin: Admin,
    file: Buffer,
    query: wire.MonthlyTableQuery,
  ): Promise<wire.ImportReport> {
    const layout = layouts.payslipLayout(
      await readRegister(this.database, admin.companyId),
      query.month,
    );
    return this.fromTable(admin, file, query, layout, setPayslips);
  }

  async ratings(
    admin: Admin,
    file: Buffer,
    query: wire.MonthlyTableQuery,
  ): Promise<wire.ImportReport> {
    const layout = layouts.ratingLayout(
      await readRegister(this.database, admin.companyId),
      query.month,
    );
    return this.fromTable(admin, file, query, layout, setRatings);
  }

  zones(admin: Admin, file: Buffer, query: wire.ImportQuery): Promise<wire.ImportReport> {
    const zones = readGeoJson(file);
    return this.store(admin, query, [], (change) => setZones(change, zones));
  }

  /** The file is read before the transaction opens, which would otherwise hold the database up. */
  private async fromTable<Line>(
    admin: Admin,
    file: Buffer,
    query: wire.TableQuery,
    layout: TableLayout<Line>,
    store: (change: Change, lines: Line[]) => Promise<wire.ImportOutcome>,
  ): Promise<wire.ImportReport> {
    const { items, ignoredColumns } = await readTable(file, layout, query);
    const notes = ignoredColumns.map((title) => `The column ${quoted(title)} was not used.`);
    return this.store(admin, query, notes, (change) => store(change, items));
  }

  private async store(
    admin: Admin,
    { dryRun }: wire.ImportQuery,
    notes: string[],
    work: (change: Change) => Promise<wire.ImportOutcome>,
  ): Promise<wire.ImportReport> {
    try {
      return await this.changes.make(admin, async (change) => {
        const outcome = await work(change);
        const report = { dryRun, ...outcome, notes: notes.concat(outcome.notes ?? []) };
        if (dryRun) throw new Rehearsed({ ...report, invitations: undefined });
        return report;
      });
    } catch (error) {
      if (error instanceof Rehearsed) return error.report;
      throw error;
    }
  }
}
