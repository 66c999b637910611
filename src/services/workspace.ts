import type { Driver } from "@driver-shifts/domain/wire/driver";
import type { Api } from "./api/api";
import { DriverFiles } from "./driver-files";
import type { Change } from "./outbox/entry";
import { Outbox, OUTBOX_PREFIX } from "./outbox/outbox";
import { ServerCourier } from "./outbox/server-courier";
import { SyncEngine } from "./outbox/sync-engine";
import type { Ports } from "./ports";
import { overlayDriver } from "./reads/overlay";
import { READ_PREFIX, Reads } from "./reads/reads";
import { receive } from "./reads/receive";
import { RESOURCE_NAMES, type ResourceName } from "./reads/resources";
import { DRAFT_PREFIX, Drafts, type Draft } from "./storage/drafts";
import type { Shelf } from "./storage/shelf";

const SHIFTS_WITH_PHOTOS_KEPT = 10;

/** All that one driver has on this phone. Another driver's workspace shares nothing with it. */
export class Workspace {
  readonly outbox: Outbox;
  readonly engine: SyncEngine;
  readonly reads: Reads;
  readonly drafts: Drafts;
  readonly files: DriverFiles;
  private readonly outdated = new Set<ResourceName>();

  constructor(
    readonly api: Api,
    readonly shelf: Shelf,
    private readonly signedInAs: Driver,
    ports: Ports,
  ) {
    this.outbox = new Outbox(shelf, ports);
    this.reads = new Reads(api, shelf, ports);
    this.drafts = new Drafts(shelf);
    // Now, while its record is still in sight. It may be deleted before the form next opens.
    this.drafts.clearWhere((draft) => this.isSpent(draft));
    this.files = new DriverFiles(ports.folderOf(signedInAs.id), api);
    this.engine = new SyncEngine(
      this.outbox,
      new ServerCourier(api, this.files, ports),
      ports.clock,
      {
        received: async (entry, record) => {
          for (const name of await receive(this.reads, entry, record)) this.outdated.add(name);
          await this.eraseOffersWithoutConsent();
        },
        idle: () => {
          void this.refresh([...this.outdated]);
          this.outdated.clear();
        },
      },
    );
  }

  get driver(): Driver {
    return overlayDriver(this.reads.cached("driver") ?? this.signedInAs, this.outbox.entries);
  }

  /** Resolves once the change is safe on the phone, without waiting for the network. */
  async save(change: Change): Promise<void> {
    await this.outbox.add(change);
    await this.eraseOffersWithoutConsent();
    void this.engine.run();
  }

  /** Sends what is waiting and reads what is stale; `now` skips the waits and reads everything. */
  async sync({ now = false } = {}): Promise<void> {
    await Promise.all([
      this.engine.run({ skipWaits: now }),
      this.refresh(RESOURCE_NAMES, { evenIfFresh: now }),
    ]);
  }

  /** Offers are asked for only while consent is on. */
  async refresh(names: readonly ResourceName[], options?: { evenIfFresh: boolean }): Promise<void> {
    await this.reads.refresh(
      names.filter((name) => name !== "offers"),
      options,
    );
    if (names.includes("offers") && this.driver.offersConsent)
      await this.reads.refresh(["offers"], options);
    await this.eraseOffersWithoutConsent();
  }

  unspentDraft(form: string, basis: string): Draft | undefined {
    const draft = this.drafts.get(form);
    return draft?.basis === basis && !this.isSpent(draft) ? draft : undefined;
  }

  /** Unsent photos are always kept; uploaded ones only for the latest shifts. */
  prunePhotos(): Promise<void> {
    return this.files.prunePhotos(() => {
      const latest = this.reads.cached("shifts")?.slice(0, SHIFTS_WITH_PHOTOS_KEPT);
      return this.shelf.rawText([OUTBOX_PREFIX, DRAFT_PREFIX]) + JSON.stringify(latest);
    });
  }

  close(): void {
    this.engine.stop();
    this.reads.close();
  }

  /** A draft whose record was saved just before a crash is spent: reusing its id would lose the next record. */
  private isSpent({ recordId }: Draft): boolean {
    return this.shelf.rawText([OUTBOX_PREFIX, READ_PREFIX]).includes(recordId);
  }

  private async eraseOffersWithoutConsent(): Promise<void> {
    if (this.driver.offersConsent) return;
    const { initialData: stored } = this.reads.options("offers");
    await this.reads.amend("offers", (shown) =>
      shown?.length || stored()?.length ? [] : undefined,
    );
  }
}
