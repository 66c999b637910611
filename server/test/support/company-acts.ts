import { DAY_MS } from "@driver-shifts/domain/calendar";
import { eq, sql } from "drizzle-orm";
import { onlyRow, type Database } from "../../src/database/database";
import { certificates, jobOffers, payslips, vacancies } from "../../src/database/schema/career";
import type { custodyItems, faultReports, hrRequests } from "../../src/database/schema/records";
import { replaceZones } from "../../src/fleet/zones";
import { randomCode } from "../../src/platform/secrets";
import type { TestDriver, TestServer } from "./test-server";

/** What a company does, written straight to the database. */
export class CompanyActs {
  constructor(private readonly server: TestServer) {}

  private get database(): Database {
    return this.server.database;
  }

  /** One square zone. At its default place it covers the sample shifts' position. */
  setZone({ companyId }: TestDriver, name = "Salmiya", west = 48) {
    const ring: [number, number][] = [
      [west, 29.3],
      [west + 0.1, 29.3],
      [west + 0.1, 29.4],
      [west, 29.4],
      [west, 29.3],
    ];
    return replaceZones(this.database, companyId, [
      { name, nameAr: "السالمية", polygon: { type: "Polygon", coordinates: [ring] } },
    ]);
  }

  async decide(
    table: typeof custodyItems | typeof faultReports | typeof hrRequests,
    id: string,
    status: string,
  ) {
    await this.database
      .update(table)
      .set({ status: sql`${status}`, version: sql`${table.version} + 1` })
      .where(eq(table.id, id));
  }

  issuePayslip({ id: driverId }: TestDriver, month = "2026-10") {
    const payslip = { driverId, month, netFils: 325_750 };
    return this.database.insert(payslips).values(payslip).returning().then(onlyRow);
  }

  issueCertificate({ id: driverId, personId, session }: TestDriver) {
    const { fullName, companyName } = session.driver;
    const terms = { role: "Driver", fromDate: "2024-01-01", toDate: "2025-12-31" };
    return this.database
      .insert(certificates)
      .values({
        driverId,
        personId,
        fullName,
        companyName,
        ...terms,
        verificationCode: randomCode(10),
      })
      .returning()
      .then(onlyRow);
  }

  /** An offer from another company, open for a day. */
  async offerJob({ personId }: TestDriver) {
    const companyId = await this.server.addCompany("Desert Express");
    const { id: vacancyId } = await this.database
      .insert(vacancies)
      .values({
        companyId,
        role: "Van driver",
        salaryFils: 300_000,
        expiresAt: this.server.clock.after(DAY_MS),
      })
      .returning()
      .then(onlyRow);
    return this.database
      .insert(jobOffers)
      .values({ vacancyId, personId })
      .returning()
      .then(onlyRow);
  }
}
