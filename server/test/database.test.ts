import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { sql } from "drizzle-orm";
import fs from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { openDatabase } from "../src/database/open-database";
import { companies } from "../src/database/schema/people";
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
