import { Get, Param, Query, Res, StreamableFile } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import type { FastifyReply } from "fastify";
import { Readable } from "node:stream";
import { z } from "zod";
import { Database } from "../../database/database";
import { drivers } from "../../database/schema/people";
import { AdminController, CurrentAdmin, type Admin } from "../access/admin.guard";
import { AnswersFile } from "../files";
import type { Books } from "../owned";
import { inScope, streamRecords } from "../records/reading";
import {
  EXPORT_KINDS,
  exportQuerySchema,
  type ExportKind,
  type ExportQuery,
} from "../wire/records";
import { BYTE_ORDER_MARK, csvLines } from "./cells";
import { EXPORTS, type ExportLayout } from "./columns";

async function* csvOf(
  books: Books,
  { kind, titles, cellsOf }: ExportLayout,
  { language, separator, ...scope }: ExportQuery,
): AsyncGenerator<string> {
  const delimiter = separator === "comma" ? "," : ";";
  const staff = await books.database
    .select({ id: drivers.id, phone: drivers.phone })
    .from(drivers)
    .where(eq(drivers.companyId, books.companyId));
  const context = { language, phones: new Map(staff.map(({ id, phone }) => [id, phone])) };
  yield BYTE_ORDER_MARK + csvLines([titles[language]], delimiter);

  for await (const records of streamRecords(books, kind, scope)) {
    yield csvLines(
      records.map((record) => cellsOf(record, context)),
      delimiter,
    );
  }
}

@AdminController("Exports")
export class ExportsController {
  constructor(private readonly database: Database) {}

  @Get("exports/:kind")
  @AnswersFile("text/csv", "Export records for Excel, oldest first")
  async export(
    @CurrentAdmin() { companyId }: Admin,
    @Param("kind", { schema: z.enum(EXPORT_KINDS) }) name: ExportKind,
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    const { kind } = EXPORTS[name];
    const wanted = and(eq(kind.table.companyId, companyId), inScope(kind, query));
    reply.header("x-row-count", await this.database.$count(kind.table, wanted));
    const csv = csvOf({ database: this.database, companyId }, EXPORTS[name], query);
    return new StreamableFile(Readable.from(csv, { objectMode: false }), {
      type: "text/csv; charset=utf-8",
      disposition: `attachment; filename="${name}.csv"`,
    });
  }
}
