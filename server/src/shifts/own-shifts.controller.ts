import { shiftSchema, type Shift } from "@driver-shifts/domain/wire/shift";
import { pageQuerySchema, type PageQuery } from "@driver-shifts/domain/wire/values";
import { Controller, Get, Query } from "@nestjs/common";
import { and, eq, ne } from "drizzle-orm";
import { Database } from "../database/database";
import { readPage } from "../database/paging";
import { shifts } from "../database/schema/shifts";
import { toShift } from "../database/to-wire";
import { CurrentDriver, type SignedInDriver } from "../http/access";
import { Answers } from "../http/openapi";

@Controller()
export class OwnShiftsController {
  constructor(private readonly database: Database) {}

  /** A new phone looks for the active shift on the first page, where a wrong clock might not have put it. */
  @Get("shifts")
  @Answers(shiftSchema.array(), "The driver's shifts: the active one, then the newest first")
  async list(
    @CurrentDriver() { driverId }: SignedInDriver,
    @Query({ schema: pageQuerySchema }) { limit, before }: PageQuery,
  ): Promise<Shift[]> {
    const owner = eq(shifts.driverId, driverId);
    const [active] = await this.database
      .select()
      .from(shifts)
      .where(and(owner, eq(shifts.status, "active")));
    const others = await readPage(
      this.database,
      { table: shifts, time: shifts.startAt, owner, filter: active && ne(shifts.id, active.id) },
      { limit, before: before === active?.id ? undefined : before },
    );
    return (active && !before ? [active, ...others] : others).slice(0, limit).map(toShift);
  }
}
