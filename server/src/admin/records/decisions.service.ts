import { toFils } from "@driver-shifts/domain/money";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { custodyItems } from "../../database/schema/records";
import type { Admin } from "../access/admin.guard";
import { Changes } from "../audit/changes";
import { conflict, requireSameAsEarlier } from "../conflict";
import { requireAddressee } from "../drivers/employees";
import { requireOwned } from "../owned";
import type { CashMove, CompanyCustodyItem, Decision, FaultDecision } from "../wire/records";
import { CUSTODY, type RecordKind } from "./kinds";
import { readRecord } from "./reading";

interface Decidable {
  driverId: string;
  status: string;
  version: number;
  kind?: string;
  amountKwd?: string | null;
}

@Injectable()
export class DecisionsService {
  constructor(private readonly changes: Changes) {}

  /** An earlier decision can be overturned, by naming the version that it made. */
  decide<Wire extends Decidable>(
    admin: Admin,
    kind: RecordKind<Wire>,
    id: string,
    { status, version, note }: Decision | FaultDecision,
  ): Promise<Wire> {
    return this.changes.make(admin, async (change) => {
      const { driverId } = await readRecord(change, kind, id);
      await requireAddressee(change, driverId, note);
      await requireOwned(change, kind.table, id, `The ${kind.noun}`);
      const record = await readRecord(change, kind, id);
      if (record.kind === "cash") {
        throw conflict("nothing_to_decide", "Cash is not decided on. Issue it or take it back.");
      }
      if (record.status === "cancelled") {
        throw conflict("nothing_to_decide", "The driver has cancelled this request.", record);
      }
      const isRepeat = record.status === status && record.version === version + 1;
      if (isRepeat) return record;
      if (record.version !== version) {
        const message = `The ${kind.noun} is now at version ${record.version}, not ${version}. Look at it again.`;
        throw conflict("changed_meanwhile", message, record);
      }
      await change.database
        .update(kind.table)
        .set({ status, version: version + 1, companyNote: note })
        .where(eq(kind.table.id, id));
      const { amountKwd } = record;
      change.audit(`${kind.noun.split(" ")[0]}.decide`, id, {
        driverId,
        status,
        version,
        amountKwd,
      });
      return readRecord(change, kind, id);
    });
  }

  moveCash(admin: Admin, move: CashMove): Promise<CompanyCustodyItem> {
    const { id, driverId, direction, amountKwd, note } = move;
    return this.changes.make(admin, async (change) => {
      const { database, companyId, now } = change;
      await requireAddressee(change, driverId, note);
      const cash = { companyId, driverId, direction, amountFils: toFils(amountKwd) };
      const [earlier] = await database.select().from(custodyItems).where(eq(custodyItems.id, id));
      if (earlier) {
        requireSameAsEarlier(earlier, cash);
      } else {
        await database
          .insert(custodyItems)
          .values({ ...cash, id, kind: "cash", status: "approved", note, createdAt: now });
        change.audit("cash.move", id, { driverId, direction, amountKwd });
      }
      return readRecord(change, CUSTODY, id);
    });
  }
}
