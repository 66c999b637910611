import { sql } from "drizzle-orm";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { MANIFEST, readArchive, writeArchive, type Entry } from "../../src/backup/archive";
import { backUp } from "../../src/backup/back-up";
import { restore } from "../../src/backup/restore";
import { readMigrations, tableNames } from "../../src/backup/tables";
import { companies } from "../../src/database/schema/people";
import { emptyDatabase } from "../../src/stand-in/empty-database";
import { addSampleDriver } from "../demo/sample-driver";
import { runCommand } from "../serve/run-command";
import { storedFiles } from "../stored/stored-files";
import { storedRows } from "../support/databases";
import { expense, store } from "../support/records";
import { temporaryFolder } from "../support/temporary-folder";
import { testServer } from "../support/test-server";

const server = testServer();

/** Backs up the sample, and empties the database to be restored into. */
async function backUpSample() {
  const { database, mediaFolder } = server.options;
  const driver = await addSampleDriver(server);
  await store(driver, "custodyItem", expense({ note: `وقود 'a' "b" \\N \\u0000 $1\n🚚` }));
  await database
    .insert(companies)
    .values(Array.from({ length: 1100 }, (_, at) => ({ name: `No. ${at}` })));
  const [rows, files] = [await storedRows(database), await storedFiles(mediaFolder)];
  writeFileSync(join(mediaFolder, "incoming", "unfinished"), "");
  const file = join(temporaryFolder(), "backup.tar.gz");
  await backUp({ database, mediaFolder, file });
  await emptyDatabase(database);
  return { rows, files, target: { database, file, mediaFolder: temporaryFolder() } };
}

const changeBytes = (change: (bytes: Buffer) => Uint8Array) => (file: string) =>
  writeFileSync(file, change(readFileSync(file)));

const changeEntries = (change: (entry: Entry) => Entry[]) => (file: string) =>
  writeArchive(
    file,
    (async function* () {
      for await (const entry of readArchive(file)) yield* change(entry);
    })(),
  );

const changeText = (inEntry: string, from: string, to: string) =>
  changeEntries(({ name, bytes }) => [
    { name, bytes: name === inEntry ? Buffer.from(String(bytes).replace(from, to)) : bytes },
  ]);

test("every row and file comes back as it was", async () => {
  const { rows, files, target } = await backUpSample();
  expect(await restore(target)).toMatchObject({
    rows: rows.length,
    files: Object.keys(files).length,
  });
  expect(await storedRows(server.database)).toEqual(rows);
  expect(await storedFiles(target.mediaFolder)).toEqual(files);
  await expect(server.database.delete(companies)).rejects.toHaveProperty("cause.code", "23503");
});

test("a backup takes in every table, and the schema has nothing else that holds state", async () => {
  const { rows } = await server.database.execute(sql`
    select relname::text as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind <> 'i' order by relname`);
  expect(await tableNames(server.database, readMigrations())).toEqual(rows.map(({ name }) => name));
});

test("an older backup goes through the migrations made since", async () => {
  const { target } = await backUpSample();
  const statements = [
    "alter table payslips add doubled integer",
    "update payslips set doubled = 2 * net_fils",
  ];
  const later = { sql: statements, folderMillis: Date.now(), bps: true, hash: "" };
  onTestFinished(
    async () => void (await server.database.execute(sql`alter table payslips drop doubled`)),
  );
  await restore(target, [...readMigrations(), later]);
  expect((await server.database.execute(sql`select max(doubled) from payslips`)).rows).toEqual([
    { max: 651_500 },
  ]);
});

test.each([
  ["cut short", changeBytes((bytes) => bytes.subarray(0, bytes.length / 2)), "is damaged"],
  ["without its last byte", changeBytes((bytes) => bytes.subarray(0, -1)), "is damaged"],
  [
    "with one bit changed",
    changeBytes((bytes) => bytes.map((byte, at) => (at === 90_000 ? byte ^ 1 : byte))),
    "is damaged",
  ],
  ["that is empty", changeBytes(() => Buffer.alloc(0)), "is damaged"],
  ["that is some other file", changeBytes(() => Buffer.from("name,phone")), "is not a backup"],
  [
    "without a table",
    changeEntries((entry) => (entry.name.includes("ratings") ? [] : [entry])),
    "is damaged",
  ],
  [
    "with paths that leave the folder",
    changeEntries(({ name, bytes }) => [{ name: name.replace("media/", "media/../"), bytes }]),
    "is damaged",
  ],
  ["of a later format", changeText(MANIFEST, '"format":1', '"format":2'), "newer release"],
  ["of a later schema", changeText(MANIFEST, "]", ",1]"), "newer release"],
  [
    "with a row that breaks a key",
    changeText("tables/companies/1.json", "5a3b1e00", "00000000"),
    "add constraint",
  ],
])("an archive %s is refused, and leaves nothing behind", async (_, spoil, message) => {
  const { target } = await backUpSample();
  await spoil(target.file);
  await expect(restore(target)).rejects.toThrow(message);
  expect(await storedRows(server.database)).toEqual([]);
  expect(await storedFiles(target.mediaFolder)).toEqual({});
});

test("a database or media folder that is in use is not restored over", async () => {
  const { target } = await backUpSample();
  await expect(restore({ ...target, mediaFolder: server.options.mediaFolder })).rejects.toThrow(
    "is not empty",
  );
  expect(await storedRows(server.database)).toEqual([]);
  await server.addCompany();
  await expect(restore(target)).rejects.toThrow("The database is not empty");
  expect(await storedRows(server.database)).toHaveLength(1);
});

test("settings that point at the wrong place give no backup", async () => {
  const file = join(temporaryFolder(), "backup.tar.gz");
  const wrong = { database: server.database, mediaFolder: temporaryFolder(), file };
  await expect(backUp(wrong)).rejects.toThrow("The database is empty");
  await addSampleDriver(server);
  await expect(backUp(wrong)).rejects.toThrow("Check MEDIA_DIR");
  const { code, err } = await runCommand(["backup", file], {}, dirname(file));
  expect([code, err]).toEqual([2, expect.stringContaining("There is no database")]);
  expect(readdirSync(dirname(file))).toEqual([]);
});

test("a backup that cannot be written fails, and leaves the database usable", async () => {
  await addSampleDriver(server);
  const file = join(temporaryFolder(), "missing", "backup.tar.gz");
  await expect(backUp({ ...server.options, file })).rejects.toThrow("ENOENT");
  expect(existsSync(file)).toBe(false);
  expect((await server.client().get("/ready")).status).toBe(200);
});
