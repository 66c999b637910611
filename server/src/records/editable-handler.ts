import { isEditable } from "@driver-shifts/domain/editing";
import { eq } from "drizzle-orm";
import { refusal } from "../http/api-error";
import type { Change, Write } from "../sync/record-handler";
import { ReportHandler, type Report } from "./report-handler";

type Versioned = { id: string; status: string; version: number };

function requireEditable(stored: Versioned): void {
  if (stored.status === "cancelled") throw refusal("changed_elsewhere", "This was cancelled.");
  if (!isEditable(stored)) throw refusal("already_decided", "The company has acted on this.");
}

/** A record that its driver may edit or delete until the company acts on it. */
export class EditableHandler<Payload extends Report, Row extends Versioned> extends ReportHandler<
  Payload,
  Row
> {
  override update(stored: Row, payload: Payload, change: Change): Write<Row> {
    const { version = stored.version } = payload;
    const isNewer = version > stored.version;
    const isKnownToBeNew = isNewer || (change.op === "update" && change.idempotencyKey !== "");
    if (!isKnownToBeNew && this.holds(stored, payload)) return null;

    requireEditable(stored);
    if (version < stored.version || (change.op === "create" && !isNewer)) {
      throw refusal("changed_elsewhere", "This record was changed from another phone.");
    }
    this.requireAcceptable(payload, change);
    return this.revise(stored, this.kind.contentOf(payload), Math.max(stored.version + 1, version));
  }

  delete(stored: Row): Write<Row> {
    if (stored.status === "cancelled") return null;
    requireEditable(stored);
    const { insteadOfDeleting } = this.kind;
    if (insteadOfDeleting) return this.revise(stored, insteadOfDeleting, stored.version + 1);
    return async (transaction) => {
      await transaction.delete(this.table).where(eq(this.table.id, stored.id));
      return null;
    };
  }

  private revise(stored: Row, changes: Partial<Row>, version: number): Write<Row> {
    const revised = { ...changes, version };
    return async (transaction) => {
      await transaction.update(this.table).set(revised).where(eq(this.table.id, stored.id));
      return { ...stored, ...revised };
    };
  }
}
