import type { Instant } from "@driver-shifts/domain/calendar";
import { isDeepStrictEqual } from "node:util";
import type { z } from "zod";
import type { Database } from "../database/database";
import { refusal, type ApiError } from "../http/api-error";
import { findOwn, type DriverTable } from "../sync/find-own";
import { prepareQuickInsert, type QuickInsert } from "../sync/quick-insert";
import {
  madeAt,
  type Change,
  type Needs,
  type RecordHandler,
  type Write,
} from "../sync/record-handler";

export interface Report {
  createdAt?: string | undefined;
  version?: number | undefined;
}

export interface RecordKind<Payload, Row> {
  table: DriverTable & { $inferSelect: Row };
  schema: z.ZodType<Payload>;
  toWire: (row: Row) => unknown;
  /** The columns that the driver's payload fills. */
  contentOf: (payload: Payload) => Partial<Row>;
  /** The columns that are the company's, as a new record has them. */
  initial: Partial<Row>;
  needsOf: (payload: Payload) => Needs;
  objectionTo?: (payload: Payload, madeAt: Instant) => ApiError | null;
  insteadOfDeleting?: Partial<Row>;
}

/** A record that a driver makes once and cannot change. */
export class ReportHandler<
  Payload extends Report,
  Row extends Record<string, unknown>,
> implements RecordHandler<Payload, Row> {
  readonly schema: z.ZodType<Payload>;
  readonly toWire: (row: Row) => unknown;
  protected readonly table: DriverTable;
  private readonly quickInsert: QuickInsert<Row>;

  constructor(
    database: Database,
    protected readonly kind: RecordKind<Payload, Row>,
  ) {
    this.schema = kind.schema;
    this.toWire = kind.toWire;
    this.table = kind.table;
    this.quickInsert = prepareQuickInsert(database, this.table);
  }

  needsOf(payload: Payload, change: Change): Needs {
    return { madeAt: madeAt(change, payload.createdAt), ...this.kind.needsOf(payload) };
  }

  find(transaction: Database, change: Change): Promise<Row | undefined> {
    return findOwn(transaction, this.kind.table, change);
  }

  async createQuickly(payload: Payload, change: Change, needs: Needs): Promise<Row | null> {
    if (this.objectionTo(payload, change)) return null;
    const row = this.newRow(payload, change);
    return (await this.quickInsert(row, change, needs)) ? row : null;
  }

  create(payload: Payload, change: Change): Write<Row> {
    this.requireAcceptable(payload, change);
    const row = this.newRow(payload, change);
    return async (transaction) => {
      await transaction.insert(this.table).values(row);
      return row;
    };
  }

  update(stored: Row, payload: Payload, _change: Change): Write<Row> {
    if (this.holds(stored, payload)) return null;
    throw refusal("changed_elsewhere", "This record is already stored with other content.");
  }

  protected holds(stored: Row, payload: Payload): boolean {
    return isDeepStrictEqual(stored, { ...stored, ...this.kind.contentOf(payload) });
  }

  protected requireAcceptable(payload: Payload, change: Change): void {
    const objection = this.objectionTo(payload, change);
    if (objection) throw objection;
  }

  private objectionTo(payload: Payload, { savedAt, now }: Change): ApiError | null {
    return this.kind.objectionTo?.(payload, savedAt ?? payload.createdAt ?? now) ?? null;
  }

  private newRow(payload: Payload, { entityId, driver, now }: Change): Row {
    const row: Record<string, unknown> = {
      id: entityId,
      companyId: driver.companyId,
      driverId: driver.driverId,
      createdAt: new Date(payload.createdAt ?? now),
      version: payload.version ?? 1,
    };
    return Object.assign(row, this.kind.initial, this.kind.contentOf(payload)) as Row;
  }
}
