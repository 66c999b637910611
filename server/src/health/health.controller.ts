import { Controller, Get } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { Database } from "../database/database";
import { Public } from "../http/access";
import { ApiError } from "../http/api-error";
import { Answers } from "../http/openapi";

const healthSchema = z.object({ status: z.literal("ok") });
type Health = z.output<typeof healthSchema>;

@Public()
@Controller()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get("health")
  @Answers(healthSchema, "Whether the process is running")
  health(): Health {
    return { status: "ok" };
  }

  @Get("ready")
  @Answers(healthSchema, "Whether the database answers")
  async ready(): Promise<Health> {
    await this.database.execute(sql`select 1`).catch(() => {
      throw new ApiError(503, "server_error", "The database does not answer.");
    });
    return { status: "ok" };
  }
}
