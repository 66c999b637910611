import type { JobOffer } from "@driver-shifts/domain/wire/career";
import type { CustodyItem } from "@driver-shifts/domain/wire/custody";
import type { Driver } from "@driver-shifts/domain/wire/driver";
import type { FaultReport } from "@driver-shifts/domain/wire/fault";
import type { Inspection } from "@driver-shifts/domain/wire/inspection";
import type { PhotoKind, PhotoRef } from "@driver-shifts/domain/wire/photo";
import type { HrRequest } from "@driver-shifts/domain/wire/request";
import type { Shift } from "@driver-shifts/domain/wire/shift";
import type { SyncEntity, SyncOp } from "@driver-shifts/domain/wire/sync";
import type { Change } from "./entry";

export interface Records {
  shift: Shift;
  custodyItem: CustodyItem;
  inspection: Inspection;
  faultReport: FaultReport;
  request: HrRequest;
  jobOffer: JobOffer;
}

export type AccountEntity = "preferences" | "consent" | "deletion";

/** A driver's shifts go in order, and an answer to an offer goes before a later withdrawal of consent. */
const SHARED_LANES: Partial<Record<SyncEntity, string>> = { shift: "shift", jobOffer: "consent" };

function photos(kind: PhotoKind, photoIds: readonly (string | null)[]): PhotoRef[] {
  return photoIds.flatMap((photoId) => (photoId === null ? [] : { photoId, kind }));
}

const PHOTOS_OF: { [Entity in SyncEntity]?: (record: Records[Entity]) => PhotoRef[] } = {
  shift: ({ startPhotoId, slipPhotoId }) => [
    ...photos("odometer", [startPhotoId]),
    ...photos("slip", [slipPhotoId]),
  ],
  custodyItem: ({ receiptPhotoId }) => photos("receipt", [receiptPhotoId]),
  inspection: ({ items }) =>
    photos(
      "inspection",
      items.map(({ photoId }) => photoId),
    ),
  faultReport: ({ photoIds }) => photos("fault", photoIds),
};

/** `onServer` is the server's copy, if it has one. Its photos are uploaded already, perhaps from another phone. */
export function recordChange<Entity extends SyncEntity>(
  entity: Entity,
  op: SyncOp,
  record: Records[Entity],
  onServer?: Records[Entity],
): Change {
  const photosOf = PHOTOS_OF[entity];
  const uploaded = (onServer && photosOf?.(onServer)) ?? [];
  return {
    lane: SHARED_LANES[entity] ?? record.id,
    entity,
    entityId: record.id,
    op,
    payload: record,
    photos: (op !== "delete" && photosOf?.(record)) || [],
    remoteKeys: Object.fromEntries(uploaded.map(({ photoId }) => [photoId, photoId])),
  };
}

type Editable = "custodyItem" | "faultReport" | "request";

/** An edit's version follows the newest that the phone knows, so it also overrides a change made on another phone. */
export function editChange<Entity extends Editable>(
  entity: Entity,
  { record, onServer }: { record: Records[Entity]; onServer: Records[Entity] | undefined },
  fields: Partial<Records[Entity]>,
): Change {
  const version = Math.max(record.version, onServer?.version ?? 0) + 1;
  return recordChange(entity, "update", { ...record, ...fields, version }, onServer);
}

/** The fields that every record awaiting the company's decision begins with. */
export function freshRecord(
  id: string,
): Pick<Records[Editable], "id" | "createdAt" | "version" | "companyNote"> {
  return { id, createdAt: new Date().toISOString(), version: 1, companyNote: "" };
}

export function accountChange(
  entity: AccountEntity,
  driverId: string,
  fields: Partial<Driver>,
): Change {
  return {
    lane: entity,
    entity,
    entityId: driverId,
    op: fields.deletionRequestedAt === null ? "delete" : "update",
    payload: fields,
    photos: [],
    remoteKeys: {},
    supersedes: entity === "preferences",
  };
}
