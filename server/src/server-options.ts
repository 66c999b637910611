import type { DynamicModule, Type } from "@nestjs/common";
import type { Logger } from "pino";
import type { Database } from "./database/database";
import type { Clock } from "./platform/clock";
import type { SmsSender } from "./platform/sms-sender";

export const SERVER_OPTIONS = Symbol("server options");

export interface ServerOptions {
  /** Whoever opened it closes it, after the server. */
  database: Database;
  mediaFolder: string;
  /** Signs tokens and keys the hashes of codes. Every instance needs the same one. */
  secret: string;
  /** Creates companies. Without it, nobody can. */
  operatorKey?: string;
  /** The default is localhost, at the port that the server listens on. */
  publicUrl?: string;
  sms: SmsSender;
  logger: Logger;
  clock?: Clock;
  /** Addresses or CIDR ranges whose X-Forwarded-For is believed. The default is none. */
  trustedProxies?: string[];
  /** What only the demo or the stand-in loads. */
  modules?: (Type | DynamicModule)[];
}
