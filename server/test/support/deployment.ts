import { spawn, type ChildProcess } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { SmsInbox } from "../../src/platform/sms-inbox";
import type { Sms } from "../../src/platform/sms-sender";
import { Client, DriverClient } from "./client";
import { createPostgresDatabase } from "./databases";

export const CLI = fileURLToPath(new URL("../../dist/cli.mjs", import.meta.url));

/** The built `driver-shifts serve` as a process of its own, with its own data and SMS gateway. */
export class Deployment {
  readonly secret = randomUUID();
  readonly folder = mkdtempSync(join(tmpdir(), "driver-shifts-deployment-"));
  /** Changes at each start. */
  url = "";
  child?: ChildProcess;
  readonly operatorKey = randomUUID();
  private readonly sms = new SmsInbox();
  private readonly gateway = createServer(async (request, response) => {
    await this.sms.send((await json(request)) as Sms);
    response.end();
  });
  private readonly kills: (() => Promise<unknown>)[] = [];
  private serial = 0;

  private constructor(readonly postgres?: { url: string; drop: () => Promise<void> }) {}

  /** On a new database of that PostgreSQL server, or else on the embedded one. Not yet started. */
  static async prepare(postgresUrl?: string) {
    const deployment = new Deployment(
      postgresUrl ? await createPostgresDatabase(postgresUrl) : undefined,
    );
    await once(deployment.gateway.listen(0, "127.0.0.1"), "listening");
    return deployment;
  }

  get settings(): NodeJS.Dict<string> {
    return {
      SERVER_SECRET: this.secret,
      OPERATOR_KEY: this.operatorKey,
      DATA_DIR: this.folder,
      DATABASE_URL: this.postgres?.url,
      PORT: "0",
      PUBLIC_URL: "http://localhost",
      SMS_URL: `http://127.0.0.1:${(this.gateway.address() as AddressInfo).port}`,
      SMS_BODY: '{"to": "{to}", "text": "{text}"}',
    };
  }

  /** Starts an instance. On PostgreSQL several can run at once; `url`, `child` and `kill` are the newest's. */
  async start(settings: NodeJS.Dict<string> = {}) {
    const logPath = join(this.folder, `server-${this.kills.length}.log`);
    const logFile = openSync(logPath, "w");
    const log = () => readFileSync(logPath, "utf8");
    const child = spawn(process.execPath, [CLI, "serve"], {
      env: { ...this.settings, ...settings },
      cwd: this.folder,
      stdio: ["ignore", logFile, logFile],
    });
    const exited = once(child, "exit");
    /** Gives the exit code. */
    const kill = async (signal: NodeJS.Signals = "SIGKILL") => {
      child.kill(signal);
      return (await exited)[0];
    };
    this.child = child;
    this.kills.push(kill);
    closeSync(logFile);

    let port: string | undefined;
    while (!(port = log().match(/"port":(\d+),/)?.[1])) {
      if (await Promise.race([exited, sleep(20)])) {
        throw new Error(`The server did not start:\n${log()}`);
      }
    }
    this.url = `http://127.0.0.1:${port}`;
    return { url: this.url, log, kill };
  }

  async kill() {
    await this.kills.at(-1)?.();
  }

  /** Waits for a code to reach the gateway, since a sign-in's is sent after the reply. */
  async takeOtp(phone: string) {
    let otp;
    while (!(otp = this.sms.lastOtp(phone))) await sleep(2);
    this.sms.lastTexts.delete(phone);
    return otp;
  }

  /** Gives the new company's admin key. */
  async addCompany(): Promise<string> {
    const operator = new Client(this.url, this.operatorKey);
    return (await operator.ok("POST", "/admin/companies", { name: randomUUID() })).key;
  }

  /** Invites a driver with a car at 12,000 km, and activates them through the gateway. */
  async addDriver(adminKey: string) {
    const serial = (this.serial += 1);
    const phone = `+965${66_000_000 + serial}`;
    const [admin, nobody] = [new Client(this.url, adminKey), new Client(this.url)];
    const car = { plate: `66-${serial}`, type: "car", currentOdometerKm: 12_000 };
    const { id: vehicleId } = await admin.ok("POST", "/admin/vehicles", car);
    const { code } = await admin.ok("POST", "/admin/drivers", {
      fullName: `Driver ${serial}`,
      phone,
      vehicleId,
    });
    await nobody.ok("POST", "/auth/invitations/validate", { code, phone });
    const session = await nobody.ok("POST", "/auth/otp/verify", {
      phone,
      otp: await this.takeOtp(phone),
    });
    return new DriverClient(this.url, session, vehicleId);
  }

  async [Symbol.asyncDispose]() {
    await Promise.all(this.kills.map((kill) => kill()));
    this.gateway.close();
    await this.postgres?.drop();
    rmSync(this.folder, { recursive: true });
  }
}
