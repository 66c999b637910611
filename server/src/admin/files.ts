import { errorReplySchema } from "@driver-shifts/domain/wire/sync";
import { applyDecorators } from "@nestjs/common";
import { ApiBody, ApiConsumes, ApiOperation, ApiResponse } from "@nestjs/swagger";
import type { FastifyRequest } from "fastify";
import { finished } from "node:stream/promises";
import { ApiError, refusal } from "../http/api-error";
import { MEGABYTE } from "../imports/limits";

/** Room for a form's boundaries and part headers. */
const FORM_OVERHEAD_BYTES = 4096;

export function TakesFile(description: string): MethodDecorator {
  const file = { type: "string", format: "binary", description };
  return applyDecorators(
    ApiConsumes("multipart/form-data"),
    ApiBody({ schema: { type: "object", required: ["file"], properties: { file } } }),
  );
}

export function AnswersFile(mediaType: string, summary: string): MethodDecorator {
  const content = { [mediaType]: { schema: { type: "string", format: "binary" } } };
  return applyDecorators(
    ApiOperation({ summary }),
    ApiResponse({ status: 200, description: "Success", content }),
    ApiResponse({ status: "default", description: "Failure", standardSchema: errorReplySchema }),
  );
}

/** The form's parser can wait for ever on a caller who has gone. */
function unlessBroken<Value>({ raw }: FastifyRequest, read: Promise<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    read.then(resolve, () => resolve(null));
    finished(raw).catch(() => resolve(null));
  });
}

/** The form's one file. Its name and declared type are never used. */
export async function uploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const tooLarge = (): ApiError =>
    new ApiError(413, "request_too_large", `A file can be at most ${maxBytes / MEGABYTE} MB.`);
  if (Number(request.headers["content-length"]) > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
  const limits = { fileSize: maxBytes, files: 1, fields: 0 };
  const part = await unlessBroken(request, request.file({ limits }));
  const bytes = part && (await unlessBroken(request, part.toBuffer()));
  // toBuffer does not notice a limit that falls between two chunks.
  if (part?.file.truncated) throw tooLarge();
  if (!bytes) throw refusal("invalid_input", "Send a multipart form whose one part is `file`.");
  return bytes;
}
