import { toKwd } from "@driver-shifts/domain/money";
import { and, eq, getTableColumns, inArray } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { randomUUID } from "node:crypto";
import { payslips, ratings } from "../../database/schema/career";
import { drivers } from "../../database/schema/people";
import type { MonthlyLine, PayslipLine, RatingLine } from "../../imports/layouts";
import type { Change } from "../audit/changes";
import { insertMany, Tally, type Counts } from "../bulk";
import { matching, type Books } from "../owned";

type MonthlyTable = typeof payslips | typeof ratings;
type PayslipRow = typeof payslips.$inferSelect;
type RatingRow = typeof ratings.$inferSelect;

type WantedPayslip = PayslipLine & { companyPdfSha256?: string };

export async function readMonthly<Table extends MonthlyTable>(
  { database, companyId }: Books,
  table: Table,
  { months, driverId }: { months?: string[]; driverId?: string },
): Promise<(Table["$inferSelect"] & { driverName: string })[]> {
  const rows = await database
    .select({ ...getTableColumns<PgTable>(table), driverName: drivers.fullName })
    .from(drivers)
    .innerJoin<PgTable>(table, eq(table.driverId, drivers.id))
    .where(
      and(
        eq(drivers.companyId, companyId),
        matching(drivers.id, driverId),
        months && inArray(table.month, months),
      ),
    )
    .orderBy(drivers.fullName, table.month);
  return rows as (Table["$inferSelect"] & { driverName: string })[];
}

/** Finds what is stored for each of the wanted drivers and months. */
async function storedFor<Table extends MonthlyTable>(
  books: Books,
  table: Table,
  wanted: readonly MonthlyLine[],
): Promise<(one: MonthlyLine) => Table["$inferSelect"] | undefined> {
  const months = [...new Set(wanted.map(({ month }) => month))];
  const driverId = wanted.length === 1 ? wanted[0]?.driverId : undefined;
  const rows = await readMonthly(books, table, { months, driverId });
  const stored = new Map(rows.map((row) => [row.driverId + row.month, row]));
  return (one) => stored.get(one.driverId + one.month);
}

/**
 * A changed payslip gets a new `pdfKey`, since phones keep a PDF by its key, and loses a company's
 * PDF that would show the old amount.
 */
export async function setPayslips(
  change: Change,
  wanted: readonly WantedPayslip[],
): Promise<Counts> {
  const find = await storedFor(change, payslips, wanted);
  const tally = new Tally();
  const rows = wanted.flatMap((payslip): PayslipRow[] => {
    const stored = find(payslip);
    if (!tally.differs(stored, payslip)) return [];
    const { driverId, month, netFils, companyPdfSha256 = null } = payslip;
    const id = stored?.id ?? randomUUID();
    if (stored?.companyPdfSha256) change.discardPdf(stored.pdfKey);
    change.audit("payslip.set", id, { driverId, month, netKwd: toKwd(netFils) });
    return [{ id, driverId, month, netFils, companyPdfSha256, pdfKey: randomUUID() }];
  });
  await insertMany(change.database, payslips, rows, [payslips.id]);
  return tally.counts;
}

export async function setRatings(change: Change, wanted: readonly RatingLine[]): Promise<Counts> {
  const find = await storedFor(change, ratings, wanted);
  const tally = new Tally();
  const rows = wanted.flatMap((rating): RatingRow[] => {
    const stored = find(rating);
    if (!tally.differs(stored, rating)) return [];
    const { driverId, month, score, comment = stored?.comment ?? "" } = rating;
    change.audit("rating.set", driverId, { month, score });
    return [{ driverId, month, score, comment }];
  });
  await insertMany(change.database, ratings, rows, [ratings.driverId, ratings.month]);
  return tally.counts;
}
