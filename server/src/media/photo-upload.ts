import { MAX_PHOTO_BYTES } from "@driver-shifts/domain/limits";
import { photoRefSchema, type PhotoRef } from "@driver-shifts/domain/wire/photo";
import type { FastifyRequest } from "fastify";
import { fileTypeFromBuffer } from "file-type";
import { ApiError, refusal } from "../http/api-error";
import { fieldRefusal, validated } from "../http/validation";

const PHOTO_TYPES = ["image/jpeg", "image/png", "image/webp"];
/** As much of a file as `file-type` asks for. */
const HEAD_BYTES = 4100;
/** One byte over, so that a photo past the limit is seen and not just cut short. */
const FORM_LIMITS = { fileSize: MAX_PHOTO_BYTES + 1, files: 1, fields: 10, fieldSize: 1024 };

export interface ReceivedPhoto extends PhotoRef {
  contentType: string;
  bytes: number;
}

/** Passes a file on, keeping its first bytes and its size. */
class Meter {
  head = Buffer.alloc(0);
  bytes = 0;

  async *watch(file: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of file) {
      if (this.bytes < HEAD_BYTES) this.head = Buffer.concat([this.head, chunk]);
      this.bytes += chunk.length;
      if (this.bytes > MAX_PHOTO_BYTES) {
        const message = `A photo can be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`;
        throw new ApiError(413, "photo_too_large", message);
      }
      yield chunk;
    }
  }
}

/** Streams a request's one file to `save`, wherever it comes among the parts. Its name and declared type are ignored. */
export async function receivePhoto(
  request: FastifyRequest,
  save: (content: AsyncIterable<Buffer>) => Promise<void>,
): Promise<ReceivedPhoto> {
  const fields: Record<string, unknown> = {};
  const meter = new Meter();
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === "file") await save(meter.watch(part.file));
      else fields[part.fieldname] = part.value;
    }
  } catch (error) {
    // A failed system call is the disk's fault, which the phone should try again.
    if (error instanceof ApiError || !(error instanceof Error) || "syscall" in error) throw error;
    throw new ApiError(
      400,
      "invalid_input",
      `Send a form of photoId, kind and file: ${error.message}`,
    );
  }

  const photo = validated(photoRefSchema, fields);
  if (meter.bytes === 0) throw fieldRefusal("file", "photo_required");
  const type = await fileTypeFromBuffer(meter.head).catch(() => undefined);
  if (!type || !PHOTO_TYPES.includes(type.mime)) {
    throw refusal("photo_not_an_image", "A photo must be a JPEG, PNG or WebP.", { field: "file" });
  }
  return { ...photo, contentType: type.mime, bytes: meter.bytes };
}
