import { MAX_PHOTO_BYTES } from "@driver-shifts/domain/limits";
import { photoRefSchema, type PhotoRef } from "@driver-shifts/domain/wire/photo";
import type { FastifyRequest } from "fastify";
import { fileTypeFromBuffer } from "file-type";
import { ApiError, refusal } from "../http/api-error";
import { fieldRefusal, validated } from "../http/validation";

const PHOTO_TYPES = ["image/jpeg", "image/png", "image/webp"];
/** A slow phone sends a photo in hundreds of packets. This writes the app's in one go. */
const BLOCK_BYTES = 256 * 1024;
/** One byte over, so that a photo past the limit is seen and not just cut short. */
const FORM_LIMITS = { fileSize: MAX_PHOTO_BYTES + 1, files: 1, fields: 10, fieldSize: 1024 };

export interface ReceivedPhoto extends PhotoRef {
  contentType: string;
  bytes: number;
}

/** Passes a file on in blocks, keeping the first and the size. */
class Meter {
  head?: Buffer;
  bytes = 0;

  async *watch(file: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    const held: Buffer[] = [];
    let passedBytes = 0;
    for await (const chunk of file) {
      this.bytes += chunk.length;
      if (this.bytes > MAX_PHOTO_BYTES) {
        const message = `A photo can be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`;
        throw new ApiError(413, "photo_too_large", message);
      }
      held.push(chunk);
      if (this.bytes - passedBytes < BLOCK_BYTES) continue;
      passedBytes = this.bytes;
      yield this.release(held);
    }
    if (held.length > 0) yield this.release(held);
  }

  private release(held: Buffer[]): Buffer {
    const block = Buffer.concat(held.splice(0));
    this.head ??= block;
    return block;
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
  if (!meter.head) throw fieldRefusal("file", "photo_required");
  const type = await fileTypeFromBuffer(meter.head).catch(() => undefined);
  if (!type || !PHOTO_TYPES.includes(type.mime)) {
    throw refusal("photo_not_an_image", "A photo must be a JPEG, PNG or WebP.", { field: "file" });
  }
  return { ...photo, contentType: type.mime, bytes: meter.bytes };
}
