import { tokensSchema, type Tokens } from "@driver-shifts/domain/wire/account";
import { errorReplySchema } from "@driver-shifts/domain/wire/sync";
import type { z } from "zod";
import type { Download, TemporaryFile } from "../ports";
import {
  ApiError,
  expectBody,
  FILE_TIMEOUT_MS,
  send,
  withTimeout,
  type Call,
  type Reply,
  type Wire,
} from "./http";

export interface SessionEvents {
  refreshed(tokens: Tokens): Promise<void>;
  ended(): void;
}

/** The server as one signed-in driver sees it. Each sign-in has its own, so no request can go out under another driver's token. */
export class Api {
  private refreshing: Promise<void> | undefined;

  constructor(
    private readonly wire: Wire,
    private tokens: Tokens,
    private readonly session: SessionEvents,
  ) {}

  /** A 401 comes back only when the session could not be refreshed, or the call was dropped meanwhile. */
  async call(call: Call, isDropped?: () => boolean): Promise<Reply> {
    const used = this.tokens;
    const reply = await this.authorized(call);
    if (reply.status !== 401) return reply;
    if (this.tokens === used) {
      await (this.refreshing ??= this.refresh().finally(() => (this.refreshing = undefined)));
    }
    return this.tokens === used || isDropped?.() ? reply : this.authorized(call);
  }

  async get<Body>(path: string, schema: z.ZodType<Body>, isDropped?: () => boolean): Promise<Body> {
    return expectBody(await this.call({ method: "GET", path }, isDropped), schema);
  }

  async download(path: string, onProgress: Download["onProgress"]): Promise<TemporaryFile> {
    const { network } = this.wire;
    const attempt = (): Promise<TemporaryFile> =>
      withTimeout(this.wire, FILE_TIMEOUT_MS, (signal) =>
        network.download({
          url: network.serverUrl + path,
          headers: this.bearer(),
          signal,
          onProgress,
        }),
      );
    try {
      return await attempt();
    } catch {
      // A failed download names no status. An ordinary call renews an expired token, or says what is wrong.
      await this.call({ method: "GET", path: "/driver" });
      return attempt();
    }
  }

  async logOut(): Promise<void> {
    await send(this.wire, {
      method: "POST",
      path: "/auth/logout",
      json: { refreshToken: this.tokens.refreshToken },
    });
  }

  private bearer(): Record<string, string> {
    return { authorization: `Bearer ${this.tokens.accessToken}` };
  }

  private authorized(call: Call): Promise<Reply> {
    return send(this.wire, { ...call, headers: { ...call.headers, ...this.bearer() } });
  }

  /** Only our server's own 401 ends the session. After anything else, the same token is tried again later. */
  private async refresh(): Promise<void> {
    try {
      const json = { refreshToken: this.tokens.refreshToken };
      const reply = await send(this.wire, { method: "POST", path: "/auth/refresh", json });
      if (reply.status === 401 && errorReplySchema.safeParse(reply.body).success)
        return this.session.ended();
      const tokens = expectBody(reply, tokensSchema);
      await this.session.refreshed(tokens);
      this.tokens = tokens;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  }
}
