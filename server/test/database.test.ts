import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { sql } from "drizzle-orm";
import fs from "node:fs";
import { join } from "node:path";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { openDatabase } from "../src/database/open-database";
import { companies } from "../src/database/schema/people";
import { createPostgresDatabase, POSTGRES_URL } from "./support/databases";
import { temporaryFolder } from "./support/temporary-folder";

// One test, because making a database in a folder takes seconds.
test("the embedded database locks its folder, flushes every commit and checkpoints", async () => {
  const folder = temporaryFolder();
  // As a first start that was killed leaves it.
  fs.mkdirSync(join(folder, "cluster.new"));
  fs.writeFileSync(join(folder, "cluster.new", "PG_VERSION"), "");
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  onTestFinished(() => void vi.useRealTimers());
  const { database, close } = await openDatabase({ folder });

  await expect(openDatabase({ folder })).rejects.toThrow("in use");

  using fsync = vi.spyOn(fs, "fsyncSync");
  for (let commit = 1; commit <= 50; commit += 1) {
    fsync.mockClear();
    await database.insert(companies).values({ name: `Company ${commit}` });
    expect(fsync).toHaveBeenCalled();
  }

  const lastCheckpoint = async () =>
    (await database.execute(sql`select checkpoint_lsn from pg_control_checkpoint()`)).rows;
  const before = await lastCheckpoint();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(await lastCheckpoint()).not.toEqual(before);

  await close();
  const reopened = await openDatabase({ folder });
  expect(await reopened.database.$count(companies)).toBe(50);
  await reopened.close();
});

describe.runIf(POSTGRES_URL)("on PostgreSQL, given TEST_DATABASE_URL", () => {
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
      await first.database.execute(
        `alter database ${new URL(url).pathname.slice(1)} set ${setting}`,
      );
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
});
