import {
  syncReplySchema,
  syncRequestSchema,
  type SyncReply,
  type SyncRequest,
} from "@driver-shifts/domain/wire/sync";
import { Body, Controller, Post } from "@nestjs/common";
import { ApiHeader } from "@nestjs/swagger";
import { ChecksSessionItself, CurrentDriver, type SignedInDriver } from "../http/access";
import { ApiError } from "../http/api-error";
import { IdempotencyKey } from "../http/idempotency-key";
import { Answers } from "../http/openapi";
import { Clock } from "../platform/clock";
import { SyncService } from "./sync.service";

@Controller()
export class SyncController {
  constructor(
    private readonly changes: SyncService,
    private readonly clock: Clock,
  ) {}

  @Post("sync")
  @ChecksSessionItself()
  @ApiHeader({ name: "Idempotency-Key", required: false, description: "The same on each repeat." })
  @Answers(syncReplySchema, "Store one change from a phone's outbox")
  async sync(
    @Body({ schema: syncRequestSchema }) request: SyncRequest,
    @CurrentDriver() driver: SignedInDriver,
    @IdempotencyKey() idempotencyKey: string,
  ): Promise<SyncReply> {
    const change = Object.assign(request, { driver, idempotencyKey, now: this.clock.now() });
    const { wasAlreadyStored, record } = await this.changes.apply(change);
    if (wasAlreadyStored) {
      throw new ApiError(409, "already_stored", "This change is already stored.", { record });
    }
    return { entityId: request.entityId, record };
  }
}
