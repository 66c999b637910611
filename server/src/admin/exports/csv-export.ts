import { and, eq, sql, type SQL } from "drizzle-orm";
import { setImmediate as yieldToRequests } from "node:timers/promises";
import type { Books } from "../owned";
import { inScope } from "../records/reading";
import type { ExportQuery } from "../wire/records";
import { BYTE_ORDER_MARK, csvLines } from "./cells";
import type { ExportLayout } from "./columns";

const ROWS_PER_BATCH = 1_000;
/** A longer text outlives V8's quick collections, and piles up until a full one. */
const ROWS_PER_WRITE = 100;

export class CsvExport {
  private readonly wanted: SQL | undefined;

  constructor(
    private readonly books: Books,
    private readonly layout: ExportLayout,
    private readonly query: ExportQuery,
  ) {
    const { kind } = layout;
    this.wanted = and(eq(kind.table.companyId, books.companyId), inScope(kind, query));
  }

  rowCount(): Promise<number> {
    return this.books.database.$count(this.layout.kind.table, this.wanted);
  }

  async *text(): AsyncGenerator<string> {
    const { columns } = this.layout;
    const delimiter = this.query.separator === "comma" ? "," : ";";
    const titles = columns.map(([en, ar]) => ({ en, ar })[this.query.language]);
    yield BYTE_ORDER_MARK + csvLines([titles], delimiter);

    const writers = columns.map(([, , , write = String]) => write);
    const cellsOf = (values: unknown[]): string[] =>
      writers.map((write, at) => (values[at] === null ? "" : write(values[at] as never)));
    for await (const batch of this.batches()) {
      while (batch.length > 0) {
        yield csvLines(batch.splice(0, ROWS_PER_WRITE).map(cellsOf), delimiter);
      }
    }
  }

  /** Oldest first, as the reader takes them, with no transaction held open for a slow one. */
  private async *batches(): AsyncGenerator<unknown[][]> {
    const { kind, columns } = this.layout;
    const { table, time } = kind;
    // One JSON value a row, since Drizzle's mapping of each field would take most of the time.
    const fields = sql.join(
      columns.map(([, , value]) => value),
      sql`, `,
    );
    let after: SQL | undefined;
    do {
      const rows = await this.books.database
        .select({ values: sql<unknown[]>`json_build_array(${fields}, ${time}, ${table.id})` })
        .from(table)
        .where(and(this.wanted, after))
        .orderBy(time, table.id)
        .limit(ROWS_PER_BATCH);
      yield rows.map(({ values }) => values);
      // The embedded database answers without ever letting another request in.
      await yieldToRequests();
      const place = rows[ROWS_PER_BATCH - 1]?.values.slice(-2);
      after = place && sql`(${time}, ${table.id}) > ${place}`;
    } while (after);
  }
}
