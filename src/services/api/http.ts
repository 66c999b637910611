import { errorReplySchema } from "@driver-shifts/domain/wire/sync";
import type { z } from "zod";
import type { Ports } from "../ports";

const TIMEOUT_MS = 20_000;
/** Long enough for three photos at once on a 2G connection. */
export const FILE_TIMEOUT_MS = 150_000;

export type Wire = Pick<Ports, "network" | "clock">;

export interface Call {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  json?: unknown;
  form?: FormData;
  headers?: Record<string, string>;
}

export interface Reply {
  status: number;
  /** Undefined when the reply is not JSON, as from a Wi-Fi login page. */
  body: unknown;
}

/** `code` is the server's, or `no_connection` when no answer of our server's came. */
export class ApiError extends Error {
  constructor(readonly code: string) {
    super(code);
  }
}

export async function withTimeout<Result>(
  { clock }: Wire,
  ms: number,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const { signal } = controller;
  const cancel = clock.after(ms, () => controller.abort());
  // A transfer that has stalled halfway may never notice the signal.
  const timedOut = new Promise<never>((_, reject) => signal.addEventListener("abort", reject));
  try {
    return await Promise.race([work(signal), timedOut]);
  } catch {
    throw new ApiError("no_connection");
  } finally {
    cancel();
  }
}

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function send(wire: Wire, { method, path, json, form, headers }: Call): Promise<Reply> {
  return withTimeout(wire, form ? FILE_TIMEOUT_MS : TIMEOUT_MS, async (signal) => {
    const response = await wire.network.fetch(wire.network.serverUrl + path, {
      method,
      signal,
      body: form ?? JSON.stringify(json),
      headers: {
        accept: "application/json",
        ...(json !== undefined && { "content-type": "application/json" }),
        ...headers,
      },
    });
    return { status: response.status, body: readJson(await response.text()) };
  });
}

/** The body of a successful reply from our server. */
export function expectBody<Body>({ status, body }: Reply, schema: z.ZodType<Body>): Body {
  const parsed = schema.safeParse(body);
  if (status < 300 && parsed.success) return parsed.data;
  const code = errorReplySchema.safeParse(body).data?.code;
  throw new ApiError(code ?? (status >= 500 ? "server_error" : "no_connection"));
}
