import { HOUR_MS } from "@driver-shifts/domain/calendar";
import { Injectable, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";
import { lte } from "drizzle-orm";
import { Database } from "../database/database";
import { oneTimeCodes, sessions, throttles } from "../database/schema/access";
import { Clock } from "./clock";
import { Log } from "./log";
import { MediaFolder } from "./media-folder";
import { repeat } from "./repeat";

/** Clears away what has lapsed. Any number of instances may do so at once. */
@Injectable()
export class Housekeeping implements OnModuleInit, OnModuleDestroy {
  private stop?: () => Promise<void>;

  constructor(
    private readonly database: Database,
    private readonly media: MediaFolder,
    private readonly clock: Clock,
    private readonly logger: Log,
  ) {}

  onModuleInit(): void {
    const schedule = { name: "housekeeping", everyMs: HOUR_MS, logger: this.logger };
    this.stop = repeat(schedule, () => this.sweep());
  }

  async onModuleDestroy(): Promise<void> {
    await this.stop?.();
  }

  async sweep(): Promise<void> {
    for (const table of [oneTimeCodes, sessions, throttles]) {
      await this.database.delete(table).where(lte(table.expiresAt, this.clock.now()));
    }
    await this.media.removeAbandonedDrafts();
  }
}
