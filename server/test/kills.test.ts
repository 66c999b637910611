import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { sha256 } from "../src/platform/secrets";
import { Client, photoForm, somePhoto, type DriverClient } from "./support/client";
import { POSTGRES_URL } from "./support/databases";
import { Deployment } from "./support/deployment";
import { expense, hoursAgo, shiftEnd, shiftStart } from "./support/records";

const KILLS = import.meta.env.MODE === "soak" ? 100 : 3;
const PHONES = 8;

/** Works one shift after another. Like an outbox, it repeats a request until it is answered, and never after. */
class Phone {
  readonly records = new Map<string, unknown>();
  readonly photoHashes = new Map<string, string>();
  acknowledged = 0;
  isDone = false;
  private client!: Client;

  constructor(private readonly driver: DriverClient) {}

  async connect(url: string) {
    const { accessToken } = await new Client(url).ok("POST", "/auth/refresh", this.driver.session);
    this.client = new Client(url, accessToken);
  }

  async work() {
    while (!this.isDone) {
      const start = await shiftStart(this.driver, {
        startAt: hoursAgo(0),
        startPhotoId: await this.upload("odometer"),
      });
      await this.sync("shift", "create", start);
      await this.sync(
        "custodyItem",
        "create",
        expense({ receiptPhotoId: await this.upload("receipt") }),
      );
      const end = await shiftEnd(this.driver, start, {
        endAt: hoursAgo(0),
        slipPhotoId: await this.upload("slip"),
      });
      await this.sync("shift", "update", end);
    }
  }

  async findEverything() {
    const stored = [...(await this.readAll("/shifts")), ...(await this.readAll("/custody"))];
    expect(stored).toHaveLength(this.records.size);
    for (const record of stored) expect(record).toEqual(this.records.get(record.id));
    for (const [id, hash] of this.photoHashes) {
      expect(sha256((await this.client.get(`/files/${id}`)).bytes)).toBe(hash);
    }
  }

  private async readAll(path: string, before = ""): Promise<{ id: string }[]> {
    const page = await this.client.ok("GET", `${path}?limit=500${before}`);
    return page.length === 0
      ? []
      : [...page, ...(await this.readAll(path, `&before=${page.at(-1).id}`))];
  }

  private async upload(kind: string) {
    const [id, bytes] = [randomUUID(), somePhoto(50_000)];
    await this.deliver("/media", photoForm(id, kind, bytes));
    this.photoHashes.set(id, sha256(bytes));
    return id;
  }

  private async sync(entity: string, op: string, payload: { id: string }) {
    // An end report would rebuild a lost start. Sent with other cash, it shows whether the start survived.
    const sent = op === "update" ? { ...payload, startCashKwd: "0.000" } : payload;
    const { record } = await this.deliver("/sync", {
      entity,
      entityId: payload.id,
      op,
      payload: sent,
    });
    expect(record).toMatchObject(payload);
    this.records.set(payload.id, record);
  }

  private async deliver(path: string, body: unknown) {
    const headers = { "idempotency-key": randomUUID() };
    let reply;
    while (!reply)
      reply = await this.client
        .post(path, body, headers)
        .catch(() => sleep(100, null, { ref: false }));
    expect([200, 409], reply.text).toContain(reply.status);
    this.acknowledged += 1;
    return reply.body;
  }
}

test(
  `killed ${KILLS} times under load, the server has all that it acknowledged`,
  { timeout: KILLS * MINUTE_MS },
  async ({ annotate }) => {
    await using deployment = await Deployment.prepare(POSTGRES_URL);
    await deployment.start();
    const adminKey = await deployment.addCompany();
    const phones = await Promise.all(
      Array.from({ length: PHONES }, async () => new Phone(await deployment.addDriver(adminKey))),
    );
    const connect = () => Promise.all(phones.map((phone) => phone.connect(deployment.url)));
    const acknowledged = () => phones.reduce((sum, phone) => sum + phone.acknowledged, 0);

    async function killRepeatedly() {
      for (const waitMs of fc.sample(fc.noBias(fc.nat(300)), { seed: 1, numRuns: KILLS })) {
        const underLoad = acknowledged() + 2 * PHONES;
        await vi.waitUntil(() => acknowledged() >= underLoad, MINUTE_MS);
        await sleep(waitMs);
        await deployment.kill();
        await deployment.start();
        await connect();
      }
      for (const phone of phones) phone.isDone = true;
    }

    await connect();
    await Promise.all([killRepeatedly(), ...phones.map((phone) => phone.work())]);
    await Promise.all(phones.map((phone) => phone.findEverything()));
    await annotate(`${acknowledged()} acknowledged changes and photos were found`);
  },
);
