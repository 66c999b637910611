import { z } from "zod";
import { id } from "./values";

export const PHOTO_KINDS = ["odometer", "slip", "receipt", "inspection", "fault"] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const photoRefSchema = z.object({ photoId: id, kind: z.enum(PHOTO_KINDS) });
export type PhotoRef = z.output<typeof photoRefSchema>;

/** The key is the photo's own id, so any record's photo is at `/files/{photoId}`. */
export const storedPhotoSchema = z.object({ remoteKey: z.string().min(1) });
export type StoredPhoto = z.output<typeof storedPhotoSchema>;
