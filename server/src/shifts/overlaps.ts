import { DAY_MS } from "@driver-shifts/domain/calendar";
import { and, eq, gt, lt, ne, or } from "drizzle-orm";
import type { Database } from "../database/database";
import { shifts } from "../database/schema/shifts";
import { flagged, type ShiftRow } from "./shift-rows";

/** Bounds the search, so that it does not grow with a driver's years of shifts. */
const LONGEST_SHIFT_MS = 31 * DAY_MS;

function overlapping(shift: ShiftRow, isDisplaced: boolean): ShiftRow {
  const status = isDisplaced ? "closed" : shift.status;
  return flagged({ ...shift, status }, { overlapping_shift: true });
}

/**
 * Flags the driver's other shifts that share time with this one, and gives this one as it is to
 * be stored. Of two active shifts, the later start stays active.
 */
export async function settleOverlaps(transaction: Database, shift: ShiftRow): Promise<ShiftRow> {
  const sharesTime = and(
    gt(shifts.startAt, new Date(shift.startAt.getTime() - LONGEST_SHIFT_MS)),
    lt(shifts.startAt, shift.endAt ?? shift.startAt),
    or(gt(shifts.endAt, shift.startAt), gt(shifts.startAt, shift.startAt)),
  );
  const isActiveToo = shift.status === "active" ? eq(shifts.status, "active") : undefined;
  const others = await transaction
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.driverId, shift.driverId),
        ne(shifts.id, shift.id),
        or(sharesTime, isActiveToo),
      ),
    )
    .for("update");

  let settled = shift;
  for (const other of others) {
    const areRivals = shift.status === "active" && other.status === "active";
    const otherIsLater = other.startAt > shift.startAt;
    const { status, flags } = overlapping(other, areRivals && !otherIsLater);
    await transaction.update(shifts).set({ status, flags }).where(eq(shifts.id, other.id));
    settled = overlapping(settled, areRivals && otherIsLater);
  }
  return settled;
}
