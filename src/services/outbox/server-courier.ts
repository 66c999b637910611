import { driverSchema } from "@driver-shifts/domain/wire/driver";
import { storedPhotoSchema, type PhotoRef } from "@driver-shifts/domain/wire/photo";
import { errorReplySchema, syncReplySchema } from "@driver-shifts/domain/wire/sync";
import type { Api } from "../api/api";
import type { Call, Reply } from "../api/http";
import type { DriverFiles } from "../driver-files";
import type { Ports } from "../ports";
import type { OutboxEntry } from "./entry";
import type { Courier, Outcome, Setback } from "./sync-engine";

const NETWORK_LOGIN_REQUIRED = 511;
/** These say nothing against the record. A 409 is among them unless it names the record. */
const PASSING_STATUSES = [408, 409, 429];

/** Changes to the driver's own record have their own routes; all else goes to /sync. */
function accountCall({ entity, op, payload }: OutboxEntry): Call | undefined {
  switch (entity) {
    case "preferences":
      return { method: "PATCH", path: "/driver", json: payload };
    case "consent":
      return { method: "PUT", path: "/driver/consent", json: payload };
    case "deletion":
      return { method: op === "delete" ? "DELETE" : "POST", path: "/driver/deletion" };
  }
}

function setbackOf({ status, body }: Reply): Setback {
  // A success that does not name what was sent is not our server's: a Wi-Fi login page answers 200 too.
  if (status < 400 || status === 401 || status === NETWORK_LOGIN_REQUIRED)
    return { result: "deferred" };
  const error = errorReplySchema.safeParse(body).data;
  if (!error || status >= 500 || PASSING_STATUSES.includes(status)) {
    return { result: "failed", reason: status === 429 ? "rate_limited" : "server_error" };
  }
  return { result: "refused", reason: error.code, record: error.record };
}

/** Carries entries to our server, and says what each answer means. */
export class ServerCourier implements Courier {
  constructor(
    private readonly api: Api,
    private readonly files: DriverFiles,
    private readonly ports: Pick<Ports, "clock" | "network">,
  ) {}

  canTry(): boolean {
    return this.ports.network.isOnline();
  }

  async upload({ photoId, kind }: PhotoRef): Promise<Outcome<string>> {
    const file = await this.files.photoBlob(photoId);
    // It was pruned after its upload, or taken on another phone. If neither, the server refuses the record.
    if (!file) return { result: "delivered", value: photoId };
    const form = new FormData();
    form.append("photoId", photoId);
    form.append("kind", kind);
    form.append("file", file);
    return this.exchange(
      { method: "POST", path: "/media", form },
      (body) => storedPhotoSchema.safeParse(body).data?.remoteKey,
    );
  }

  deliver(entry: OutboxEntry): Promise<Outcome<unknown>> {
    const { id, entity, entityId, op, payload, remoteKeys, savedAt } = entry;
    const headers = { "idempotency-key": id };
    const call = accountCall(entry);
    if (call) {
      return this.exchange({ ...call, headers }, (body) =>
        driverSchema.safeParse(body).data?.id === entityId ? body : undefined,
      );
    }
    const sentAt = new Date(this.ports.clock.now()).toISOString();
    const json = {
      entity,
      entityId,
      op,
      payload: Object.assign({ remoteKeys }, payload),
      savedAt,
      sentAt,
    };
    return this.exchange({ method: "POST", path: "/sync", json, headers }, (body) => {
      const reply = syncReplySchema.safeParse(body).data;
      return reply?.entityId === entityId ? (reply.record ?? null) : undefined;
    });
  }

  /** `receiptIn` gives undefined for a body that does not acknowledge this very call. */
  private async exchange<Value>(
    call: Call,
    receiptIn: (body: unknown) => Value | undefined,
  ): Promise<Outcome<Value>> {
    const reply = await this.api.call(call).catch(() => undefined);
    if (!reply) return { result: "failed", reason: "no_connection" };
    const value = reply.status < 300 || reply.status === 409 ? receiptIn(reply.body) : undefined;
    return value === undefined ? setbackOf(reply) : { result: "delivered", value };
  }
}
