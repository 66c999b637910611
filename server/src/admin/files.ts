import { errorReplySchema } from "@driver-shifts/domain/wire/sync";
import { applyDecorators } from "@nestjs/common";
import { ApiBody, ApiConsumes, ApiOperation, ApiResponse } from "@nestjs/swagger";
import type { FastifyRequest } from "fastify";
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

/** The form's one file. Its name and declared type are never used. */
export async function uploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const tooLarge = (): ApiError =>
    new ApiError(413, "request_too_large", `A file can be at most ${maxBytes / MEGABYTE} MB.`);
  if (Number(request.headers["content-length"]) > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 0 } });
    if (part) return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
  }
  throw refusal("invalid_input", "Send a multipart form whose one part is `file`.");
}
