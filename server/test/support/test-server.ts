import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import { eq } from "drizzle-orm";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pino } from "pino";
import { afterAll, beforeAll, beforeEach, onTestFinished } from "vitest";
import { InvitationsService } from "../../src/accounts/invitations.service";
import { createServer } from "../../src/create-server";
import { onlyRow, type Database } from "../../src/database/database";
import { assignments, vehicles } from "../../src/database/schema/fleet";
import { companies, drivers } from "../../src/database/schema/people";
import { MediaFolder } from "../../src/platform/media-folder";
import { SmsInbox } from "../../src/platform/sms-inbox";
import type { ServerOptions } from "../../src/server-options";
import { emptyDatabase } from "../../src/stand-in/empty-database";
import { MovableClock } from "../../src/stand-in/movable-clock";
import { Client, DriverClient } from "./client";
import { openTestDatabase } from "./databases";

type DriverFields = Partial<typeof drivers.$inferInsert>;

/** The real server on a loopback port, with its clock, SMS and log in the test's hands. */
export class TestServer {
  readonly clock = new MovableClock();
  readonly sms = new SmsInbox();
  readonly logLines: string[] = [];
  options!: ServerOptions;
  app!: NestFastifyApplication;
  database!: Database;
  url!: string;
  private serial = 0;

  /** Calls as the holder of a token, or as nobody. */
  client(token?: string) {
    return new Client(this.url, token);
  }

  /** Another instance on the same database and folder, until the test ends. */
  async addInstance(overrides: Partial<ServerOptions> = {}) {
    const app = await createServer({ ...this.options, ...overrides });
    onTestFinished(() => app.close());
    await app.listen(0, "127.0.0.1");
    return new Client(await app.getUrl());
  }

  async addCompany(name = "Gulf Deliveries") {
    return onlyRow(await this.database.insert(companies).values({ name }).returning()).id;
  }

  /** An invited driver with a car at 12,000 km, in a new company unless one is named. */
  async invite(fields: DriverFields = {}) {
    const serial = (this.serial += 1);
    const companyId = fields.companyId ?? (await this.addCompany());
    const phone = fields.phone ?? `+965${66_000_000 + serial}`;
    const { id: driverId } = await this.database
      .insert(drivers)
      .values({ fullName: `Driver ${serial}`, ...fields, companyId, phone })
      .returning()
      .then(onlyRow);
    const { id: vehicleId } = await this.database
      .insert(vehicles)
      .values({ companyId, plate: `66-${serial}`, type: "car", currentOdometerKm: 12_000 })
      .returning()
      .then(onlyRow);
    await this.database.insert(assignments).values({ driverId, vehicleId });
    const invitations = await this.app.get(InvitationsService).invite([{ id: driverId, phone }]);
    return { code: onlyRow(invitations).code, phone, driverId, vehicleId, companyId };
  }

  /** Activates an invitation as the app does. */
  async activate({ code, phone, vehicleId }: { code: string; phone: string; vehicleId?: string }) {
    const nobody = this.client();
    await nobody.ok("POST", "/auth/invitations/validate", { code, phone });
    const otp = this.sms.lastOtp(phone);
    const session = await nobody.ok("POST", "/auth/otp/verify", { phone, otp });
    const rows = await this.database
      .select()
      .from(drivers)
      .where(eq(drivers.id, session.driver.id));
    const driver = new DriverClient(this.url, session, vehicleId ?? "");
    return Object.assign(driver, { personId: onlyRow(rows).personId! });
  }

  /** A signed-in driver. */
  async addDriver(fields: DriverFields = {}) {
    return this.activate(await this.invite(fields));
  }
}

export type TestDriver = Awaited<ReturnType<TestServer["activate"]>>;

/** Starts a server for this file's tests, and empties it before each. */
export function testServer(overrides: Partial<ServerOptions> = {}) {
  const server = new TestServer();
  let closeDatabase: () => Promise<void>;

  beforeAll(async () => {
    ({ database: server.database, close: closeDatabase } = await openTestDatabase());
    server.options = {
      database: server.database,
      mediaFolder: await mkdtemp(join(tmpdir(), "driver-shifts-media-")),
      secret: "a secret that only these tests use",
      sms: server.sms,
      clock: server.clock,
      logger: pino(
        {},
        {
          write: (line) => {
            server.logLines.push(line);
            if (line.includes("Request failed")) console.error(JSON.parse(line).error);
          },
        },
      ),
      ...overrides,
    };
    server.app = await createServer(server.options);
    await server.app.listen(0, "127.0.0.1");
    server.url = await server.app.getUrl();
  });

  beforeEach(async () => {
    await emptyDatabase(server.database);
    await rm(server.options.mediaFolder, { recursive: true });
    await MediaFolder.open(server.options.mediaFolder);
    server.clock.offsetMs = 0;
    server.sms.lastTexts.clear();
    server.logLines.length = 0;
  });

  afterAll(async () => {
    await server.app?.close();
    await closeDatabase();
    await rm(server.options.mediaFolder, { recursive: true });
  });

  return server;
}
