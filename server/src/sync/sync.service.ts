import type { SyncEntity } from "@driver-shifts/domain/wire/sync";
import { Injectable } from "@nestjs/common";
import type { z } from "zod";
import { offerHandler } from "../career/offer-handler";
import { Database } from "../database/database";
import { ZoneCache } from "../fleet/zone-cache";
import { ApiError, refusal } from "../http/api-error";
import { invalidInput } from "../http/validation";
import { EditableHandler } from "../records/editable-handler";
import { CUSTODY_ITEMS, FAULT_REPORTS, HR_REQUESTS, INSPECTIONS } from "../records/record-kinds";
import { ReportHandler } from "../records/report-handler";
import { ShiftHandler } from "../shifts/shift-handler";
import { noteChange, type History } from "./operations";
import { madeAt, type Change, type RecordHandler, type Write } from "./record-handler";
import { lockDriver, requireGoodStanding } from "./standing";

type Handler = RecordHandler<unknown, object>;
/** Null for a delete, which needs none. */
type Payload = z.ZodSafeParseResult<unknown> | null;

interface Outcome {
  wasAlreadyStored: boolean;
  record: unknown;
}

function readPayload(handler: Handler, { op, entity, entityId, payload }: Change): Payload {
  if (op === "delete") {
    if (handler.delete) return null;
    throw refusal("invalid_input", `A record of kind ${entity} cannot be deleted.`, {
      field: "op",
    });
  }
  const id = payload?.id ?? entityId;
  if (typeof id !== "string" || id.toLowerCase() !== entityId) {
    throw refusal("invalid_input", "The payload's id is not the entityId.", { field: "id" });
  }
  return handler.schema.safeParse({ ...payload, id });
}

/** What a change comes to, whatever order it arrived in. */
function decide(
  handler: Handler,
  change: Change,
  payload: Payload,
  stored: object | undefined,
  history: History,
): Write<object> {
  const isOvertaken = change.op === "create" && (history.has("update") || history.has("delete"));
  if (history.isRepeat || isOvertaken) return null;
  if (payload?.error) throw invalidInput(payload.error.issues);
  if (stored) {
    return payload
      ? handler.update(stored, payload.data, change)
      : (handler.delete?.(stored) ?? null);
  }
  // A delete that comes first needs only its note, which stops the create behind it.
  if (history.isFirst) return payload ? handler.create(payload.data, change) : async () => null;
  if (change.op === "update" && change.idempotencyKey) {
    throw refusal("changed_elsewhere", "This record has been deleted.", { record: null });
  }
  return null;
}

@Injectable()
export class SyncService {
  private readonly handlers: Record<SyncEntity, Handler>;

  constructor(
    private readonly database: Database,
    zones: ZoneCache,
  ) {
    this.handlers = {
      shift: new ShiftHandler(database, zones),
      custodyItem: new EditableHandler(database, CUSTODY_ITEMS),
      inspection: new ReportHandler(database, INSPECTIONS),
      faultReport: new EditableHandler(database, FAULT_REPORTS),
      request: new EditableHandler(database, HR_REQUESTS),
      jobOffer: offerHandler,
    };
  }

  async apply(change: Change): Promise<Outcome> {
    const handler = this.handlers[change.entity];
    const payload = readPayload(handler, change);
    if (change.op === "create" && payload?.success) {
      const needs = handler.needsOf(payload.data, change);
      const row = await handler.createQuickly?.(payload.data, change, needs);
      if (row) return { wasAlreadyStored: false, record: handler.toWire(row) };
    }
    return this.database.transaction((transaction) =>
      this.applyInTurn(transaction, handler, change, payload),
    );
  }

  private async applyInTurn(
    transaction: Database,
    handler: Handler,
    change: Change,
    payload: Payload,
  ): Promise<Outcome> {
    const needs = payload?.success
      ? handler.needsOf(payload.data, change)
      : { madeAt: madeAt(change) };
    const standing = await lockDriver(transaction, change, needs);
    const stored = await handler.find(transaction, change);
    const record = stored ? handler.toWire(stored) : null;
    try {
      const write = decide(handler, change, payload, stored, await noteChange(transaction, change));
      if (!write) return { wasAlreadyStored: true, record };
      requireGoodStanding(standing);
      const row = await write(transaction);
      return { wasAlreadyStored: false, record: row && handler.toWire(row) };
    } catch (error) {
      if (error instanceof ApiError && record) error.details.record = record;
      throw error;
    }
  }
}
