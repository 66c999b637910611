import type { Client } from "../support/client";
import type { TestDriver, TestServer } from "../support/test-server";

export interface Scene {
  server: TestServer;
  /** The driver whose records, and whose company's, the request is after. */
  owner: TestDriver;
  /** Calls with an admin key of the owner's company. */
  admin: Client;
}

export interface Attempt {
  /** The default is the route's own, if it has no parameters. */
  path?: string;
  body?: unknown;
  /** The request names something of the owner's, so any other driver or company gets a 404. */
  namesRecord?: boolean;
  /** What no intruder's reply may hold, besides the owner's ids, name and number. */
  secrets?: string[];
  /** What a colleague may see, but nobody outside the company. */
  companySecrets?: string[];
  /** What this route shows on purpose, such as a name on a certificate or a number that was sent to it. */
  shown?: string[];
}

export interface AccessCase {
  audience: "public" | "driver" | "company" | "operator";
  /** Stores what the route needs, and gives a request that succeeds for its rightful caller. */
  arrange?: (scene: Scene) => Attempt | Promise<Attempt>;
}

/** By route, as in "GET /files/:key". */
export type AccessCases = Record<string, AccessCase>;
