import type { ErrorCode } from "@driver-shifts/domain/problems";

interface Details {
  field?: string;
  record?: unknown;
  /** Also sent as the Retry-After header. */
  retryAfterSeconds?: number;
  [more: string]: unknown;
}

/** A refusal, answered as `{code, message, ...details}`. Name `Code` to use codes that no driver meets. */
export class ApiError<Code extends string = ErrorCode> extends Error {
  constructor(
    readonly status: number,
    readonly code: NoInfer<Code>,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

/** Also the answer for what is somebody else's, so that nobody learns whether it exists. */
export function notFound(what: string): ApiError {
  return new ApiError(404, "not_found", `${what} was not found.`);
}

export function unauthorized(message = "Sign in again."): ApiError {
  return new ApiError(401, "unauthorized", message);
}

export function refusal(code: ErrorCode, message: string, details?: Details): ApiError {
  return new ApiError(422, code, message, details);
}
