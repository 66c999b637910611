import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { openDatabase } from "../src/database/open-database";
import { companies } from "../src/database/schema/people";
import { createPostgresDatabase, POSTGRES_URL } from "./support/databases";

async function openInstances(count: number) {
  const { url, drop } = await createPostgresDatabase(POSTGRES_URL!);
  onTestFinished(drop);
  const opened = await Promise.all(Array.from({ length: count }, () => openDatabase({ url })));
  for (const { close } of opened) onTestFinished(close);
  return opened.map(({ database }) => database);
}

test("instances that start together all find it migrated", async () => {
  for (const database of await openInstances(4)) expect(await database.$count(companies)).toBe(0);
});

test("times read back rightly whatever the database's own zone and date style", async () => {
  const { url, drop } = await createPostgresDatabase(POSTGRES_URL!);
  onTestFinished(drop);
  const first = await openDatabase({ url });
  for (const setting of ["timezone = 'Asia/Kuwait'", "datestyle = 'SQL, DMY'"]) {
    await first.database.execute(`alter database ${new URL(url).pathname.slice(1)} set ${setting}`);
  }
  await first.close();

  const { database, close } = await openDatabase({ url });
  onTestFinished(close);
  // Kuwait's offset had seconds in it then.
  const company = { name: "Old", createdAt: new Date("1930-10-05T15:30:00Z") };
  expect(await database.insert(companies).values(company).returning()).toMatchObject([company]);
});

test("a connection that is cut inside a transaction fails only that transaction", async () => {
  const [database] = await openInstances(1);
  const cut = database.transaction((transaction) =>
    transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
  );
  await expect(cut).rejects.toThrow();
  expect(await database.$count(companies)).toBe(0);
});
