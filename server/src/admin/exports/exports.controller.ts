import { Get, Param, Query, Res, type StreamableFile } from "@nestjs/common";
import type { FastifyReply } from "fastify";
import { Readable } from "node:stream";
import { z } from "zod";
import { Database } from "../../database/database";
import { attachment } from "../../http/attachment";
import { Log, loggable } from "../../platform/log";
import { AdminController, CurrentAdmin, type Admin } from "../access/admin.guard";
import { AnswersFile } from "../files";
import {
  EXPORT_KINDS,
  exportQuerySchema,
  type ExportKind,
  type ExportQuery,
} from "../wire/records";
import { EXPORTS } from "./columns";
import { CsvExport } from "./csv-export";

@AdminController("Exports")
export class ExportsController {
  constructor(
    private readonly database: Database,
    private readonly logger: Log,
  ) {}

  @Get("exports/:kind")
  @AnswersFile("text/csv", "Export records for Excel, oldest first")
  async export(
    @CurrentAdmin() { companyId }: Admin,
    @Param("kind", { schema: z.enum(EXPORT_KINDS) }) name: ExportKind,
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    const csv = new CsvExport({ database: this.database, companyId }, EXPORTS[name], query);
    reply.header("x-row-count", await csv.rowCount());
    const stream = Readable.from(csv.text(), { objectMode: false });
    // By then the status has gone out, so the caller sees only a broken connection.
    stream.on("error", (error) => this.logger.error(loggable(error), "An export broke off"));
    return attachment(name, "text/csv; charset=utf-8", { stream });
  }
}
