import { PGlite } from "@electric-sql/pglite";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { Client as Connection } from "pg";
import { describe, expect, onTestFinished, test } from "vitest";
import { version } from "../../../package.json";
import { MANIFEST, readArchive } from "../../src/backup/archive";
import { writeMedia } from "../../src/backup/media-files";
import { restore } from "../../src/backup/restore";
import { readMigrations, tableNames } from "../../src/backup/tables";
import type { Database } from "../../src/database/database";
import { openDatabase } from "../../src/database/open-database";
import { Client } from "../support/client";
import { createPostgresDatabase, POSTGRES_URL, storedRows } from "../support/databases";
import { temporaryFolder } from "../support/temporary-folder";
import { testServer } from "../support/test-server";

const RELEASES = join(import.meta.dirname, "releases");
const server = testServer();

test("write-fixture.ts has kept this release's data, with a row in every table", async () => {
  const dump = readFileSync(join(RELEASES, version, "database.sql"), "utf8");
  const tables = await tableNames(server.database, readMigrations());
  expect(
    tables.filter(
      (table) => dump.includes(`TABLE "${table}"`) && !dump.includes(`insert into ${table} `),
    ),
  ).toEqual([]);
});

describe.each(readdirSync(RELEASES))("what release %s stored", (release) => {
  const [dump, json] = ["database.sql", "known.json"].map((name) =>
    readFileSync(join(RELEASES, release, name), "utf8"),
  );
  const known = JSON.parse(json);
  const file = join(RELEASES, release, "backup.tar.gz");

  async function loadDump() {
    if (POSTGRES_URL) {
      const { url, drop } = await createPostgresDatabase(POSTGRES_URL);
      onTestFinished(drop);
      const connection = new Connection(url);
      await connection.connect();
      await connection.query(dump).finally(() => connection.end());
      return { url };
    }
    const folder = temporaryFolder();
    const pglite = await PGlite.create(join(folder, "cluster"));
    await pglite.exec(dump).finally(() => pglite.close());
    // A PGlite built on another major version of PostgreSQL cannot open that release's own files.
    expect(readFileSync(join(folder, "cluster/PG_VERSION"), "utf8")).toBe(known.clusterVersion);
    return { folder };
  }

  async function expectSameAnswers(database: Database, mediaFolder: string) {
    server.clock.offsetMs = Date.parse(known.writtenAt) - Date.now();
    const { secret, publicUrl, refreshToken } = known;
    const nobody = await server.addInstance({ database, mediaFolder, secret, publicUrl });
    const { accessToken } = await nobody.ok("POST", "/auth/refresh", { refreshToken });
    const [driver, office] = [
      new Client(nobody.url, accessToken),
      new Client(`${nobody.url}/admin`, known.adminKey),
    ];

    for (const [client, reads] of [
      [driver, known.driverReads],
      [office, known.companyReads],
    ]) {
      for (const path in reads)
        expect(await client.ok("GET", `/${path}`), path).toMatchObject(reads[path]);
    }
    for (const key in known.files) {
      expect((await driver.get(`/files/${key}`)).bytes.toString("base64")).toBe(known.files[key]);
    }
    expect((await driver.post("/sync", known.delivered)).status).toBe(409);
    await nobody.ok("POST", "/auth/invitations/validate", known.invitation);
  }

  test("opens whole through today's migrations", async () => {
    const { database, close } = await openDatabase(await loadDump());
    onTestFinished(close);
    const mediaFolder = temporaryFolder();
    let manifest;
    for await (const { name, bytes } of readArchive(file)) {
      if (name.startsWith("media/"))
        await writeMedia(mediaFolder, name.replace("media/", ""), bytes);
      if (name === MANIFEST) manifest = JSON.parse(String(bytes));
    }
    expect(await storedRows(database)).toHaveLength(manifest.rows);
    await expectSameAnswers(database, mediaFolder);
  });

  test("is restored whole from its backup", async () => {
    const target = { database: server.database, mediaFolder: temporaryFolder(), file };
    const { rows } = await restore(target);
    expect(await storedRows(server.database)).toHaveLength(rows);
    await expectSameAnswers(server.database, target.mediaFolder);
  });
});
