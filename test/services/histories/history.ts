import type { Driver } from "@driver-shifts/domain/wire/driver";
import assert from "node:assert/strict";
import { shallow } from "zustand/vanilla/shallow";
import type { Change, OutboxEntry } from "@/services/outbox/entry";
import type { Company, Invitation, StandIn } from "../../support/stand-in";
import { Chance } from "../support/chance";
import type { List } from "../support/company";
import { Killed } from "../support/fake-device";
import { jpegOf } from "../support/fake-disk";
import type { Answer, Sent } from "../support/fake-network";
import { Screens } from "../support/screens";
import { checkScreens, checkServer, resolveDoubts } from "./checks";
import { Ledger, type Fields } from "./ledger";

const DISK_FULL = /No space left|SQLITE_FULL/;

/** How often each thing really happened, so that a run which exercised nothing cannot pass. */
export type Tally = Record<string, number>;

/** One phone, two drivers and their company, with a ledger of what each driver was told. */
export class History extends Screens {
  override savesAmidTraffic = true;
  driver: Invitation;
  serverAheadMs = 0;
  private readonly ledgers = new Map<Invitation, Ledger>();
  private readonly photos = new Map<string, Buffer>();
  private readonly spoiled = new Set<string>();
  private typing: { list: List; typed: Fields | null } | undefined;
  private diskWasFull = false;
  private lastDrawn: unknown[] = [];

  constructor(
    server: StandIn,
    readonly company: Company,
    seed: number,
    private readonly tally: Tally,
  ) {
    super(server, new Chance(seed));
    this.driver = company.invitations[0];
    this.network.onAnswer = (sent, answer) => this.overhear(sent, answer);
    this.network.unanswered = /^\/(maintenance|payslips|ratings|certificates|zones)|cash|balance/;
    this.onRest = () => this.look();
  }

  get ledger(): Ledger {
    if (!this.ledgers.has(this.driver)) this.ledgers.set(this.driver, new Ledger());
    return this.ledgers.get(this.driver)!;
  }

  count(what: string): void {
    this.tally[what] = (this.tally[what] ?? 0) + 1;
  }

  /** Does something as a driver would: opening the app and signing in if need be, and putting up with a crash or a full disk. */
  async act(action: () => unknown): Promise<void> {
    try {
      if (!this.isAlive) await this.launch();
      const signedIn = this.session.workspace?.driver.id;
      if (signedIn && signedIn !== this.driver.driverId) await this.signOut();
      if (!this.session.workspace) await this.signIn(this.driver);
      resolveDoubts(this, this.ledger);
      await action();
      this.lastDrawn = [];
    } catch (error) {
      if (DISK_FULL.test(String(error))) this.count("refused by a full disk");
      else if (!(error instanceof Killed)) throw error;
    }
  }

  override kill(): void {
    if (this.isAlive) this.count("kills");
    if (this.isUsingStorage || this.diskWasFull) this.excuseDecisions();
    super.kill();
  }

  async photo(isSpoiled = false): Promise<string> {
    const bytes = isSpoiled ? Buffer.from("no picture") : jpegOf(this.chance.bytes());
    const photoId = await this.takePhoto(bytes);
    this.photos.set(photoId, bytes);
    if (isSpoiled) this.spoiled.add(photoId);
    return photoId;
  }

  /** Enters in the ledger what is typed in the form that `submit` saves. */
  async type(list: List, typed: Fields | null, submit: () => Promise<unknown>): Promise<void> {
    this.typing = { list, typed };
    await submit().finally(() => (this.typing = undefined));
  }

  override async save(change: Change, form?: string): Promise<string> {
    if (!this.typing) return super.save(change, form);
    const { entityId, op } = change;
    const isTaken = op === "create" && this.ledger.stories.get(entityId)?.saves.length;
    assert(!isTaken, "LOST: a new record was given the id of an earlier one.");
    const isCorrection = this.entries.some(
      (entry) => entry.entityId === entityId && entry.state === "refused",
    );
    const story = this.ledger.begin(this.typing.list, entityId, this.typing.typed, isCorrection);
    try {
      await super.save(change, form);
    } catch (error) {
      if (DISK_FULL.test(String(error))) this.ledger.conclude(story, false);
      throw error;
    }
    this.ledger.conclude(story, true);
    this.count(isCorrection ? "corrections" : "saves");
    return entityId;
  }

  /** A refusal is only ever for a cause that the history itself gave. */
  override async discard(entry: OutboxEntry): Promise<void> {
    const [story, save] = this.ledger.saveIn(entry);
    const isDeserved =
      entry.reason === "already_decided"
        ? story.decided
        : entry.photos.some(({ photoId }) => this.spoiled.has(photoId));
    assert(isDeserved, `LOST: a sound change was refused as ${entry.reason}.`);
    // The ledger takes a discard as one step. A kill halfway through has a test of its own.
    const { killIn, onRest } = this;
    Object.assign(this, { killIn: Infinity, onRest: () => undefined });
    await super.discard(entry).finally(() => Object.assign(this, { killIn, onRest }));
    this.ledger.giveUp(story, entry.op === "create" ? story.saves : [save]);
    this.count("discards");
  }

  /** Trouble ends, each driver empties their outbox, and stragglers arrive last of all. */
  async finish(): Promise<void> {
    this.killIn = Infinity;
    this.disk.room = "free";
    this.network.mend();
    for (const driver of new Set([this.driver, ...this.ledgers.keys()])) {
      this.driver = driver;
      let onServer: Driver | undefined;
      for (let round = 0; !onServer; round += 1) {
        assert(round < 30, "LOST: the outbox never empties.");
        await this.act(async () => (onServer = await this.emptyOutbox()));
      }
      for (const [name, [value]] of Object.entries(this.ledger.settings))
        assert.equal((onServer as Fields)[name], value, `LOST: the server has another ${name}.`);
      const { adminKey } = this.company;
      await checkServer(this.server, adminKey, driver.driverId, this.ledger, this.photos);
    }
  }

  /** Gives the server's record of the driver, once nothing is left to send. */
  private async emptyOutbox(): Promise<Driver | undefined> {
    if (this.entries.length === 0 && this.network.online) {
      await this.network.deliverLate();
      const asking = this.workspace.api.call({ method: "GET", path: "/driver" });
      // It may be waiting on a refresh that has yet to time out.
      await this.wait(30_000);
      const reply = await this.until(asking);
      return reply.status === 200 ? (reply.body as Driver) : undefined;
    }
    const refused = this.entries.find(({ state }) => state === "refused");
    if (refused) await this.discard(refused);
    for (const entry of this.entries) if (entry.state === "failed") this.retry(entry);
    if (!this.network.online) this.reconnect();
    await this.settle();
    this.network.releaseReplies();
    await this.wait(3_600_000);
  }

  private look(): void {
    this.diskWasFull ||= this.disk.room !== "free";
    const offerReads = this.network.sent.splice(0).filter(({ path }) => path === "/job-offers");
    const ledger = this.ledgerOf((id) => id === this.session.workspace?.driver.id);
    if (ledger) {
      const queries = this.workspace.reads.client.getQueryCache().getAll();
      const sources = [this.entries, ...queries.map(({ state }) => state.data)];
      if (!shallow(sources, this.lastDrawn)) checkScreens(this, ledger);
      this.lastDrawn = sources;
      const isAllowed = ledger.settings.offersConsent.includes(true);
      assert(isAllowed || offerReads.length === 0, "Offers were read without consent.");
    } else if (this.diskWasFull) {
      this.excuseDecisions();
    }
  }

  /** The company's decision is only a cached read, which a crash or a full disk may keep from the next launch. */
  private excuseDecisions(): void {
    for (const { stories } of this.ledgers.values())
      for (const story of stories.values()) story.decisionWasShown = false;
  }

  private ledgerOf(isDriver: (id: string) => boolean): Ledger | undefined {
    return [...this.ledgers].find(([{ driverId }]) => isDriver(driverId))?.[1];
  }

  private overhear({ path, headers, body }: Sent, { status }: Answer): void {
    assert(status < 500, `The server failed at ${path}.`);
    if (path !== "/sync") return;
    this.count(`/sync answered ${status}`);
    if (status !== 200) return;
    const claims = Buffer.from(headers.authorization!.split(".")[1]!, "base64url").toString();
    this.ledgerOf((id) => claims.includes(id))!.noteStored(JSON.parse(body as string));
  }
}
