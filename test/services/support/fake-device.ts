import { setImmediate as appAtRest } from "node:timers/promises";
import type { Ports } from "@/services/ports";
import type { Chance } from "./chance";
import { FakeClock } from "./fake-clock";
import { FakeDisk, type Turn } from "./fake-disk";
import { FakeNetwork } from "./fake-network";

/** The app died before the awaited work was done. */
export class Killed extends Error {}

/**
 * A phone on which nothing happens by itself. Each storage call, request and reply is an event,
 * and a seed picks their order, so a failure can be repeated.
 */
export class FakeDevice {
  readonly disk = new FakeDisk();
  readonly clock = new FakeClock();
  readonly network: FakeNetwork;
  /** Counts down the moments just before and just after each storage write. The app dies at zero. */
  killIn = Infinity;
  /** Called between events, when the screens would be drawn. */
  onRest: () => void = () => undefined;
  private life: object | undefined;
  private storageCalls: (() => void)[] = [];

  constructor(
    serverUrl: string,
    readonly chance: Chance,
  ) {
    this.network = new FakeNetwork(serverUrl, this.disk);
  }

  get isAlive(): boolean {
    return this.life !== undefined;
  }

  get isUsingStorage(): boolean {
    return this.storageCalls.length > 0;
  }

  kill(): void {
    this.life = undefined;
    this.storageCalls = [];
    this.clock.timers.clear();
    this.network.abandon();
  }

  /** The ports of a new run of the app. Those of any earlier run never answer again. */
  boot(): Ports {
    this.kill();
    const life = (this.life = {});
    const isAlive = () => this.life === life;
    const turn: Turn = (kind, call) =>
      new Promise((resolve) => {
        if (!isAlive()) return;
        this.storageCalls.push(() => {
          if (kind === "write" && this.diesNow()) return;
          const result = (async () => call())();
          if (kind === "write" && this.diesNow()) result.catch(() => undefined);
          else resolve(result);
        });
      });
    return {
      ...this.disk.ports(turn),
      network: this.network.port(isAlive),
      newId: () => this.chance.id(),
      clock: {
        now: () => this.clock.now(),
        after: (ms, action) => this.clock.after(ms, () => isAlive() && action()),
      },
    };
  }

  /** Lets events happen, up to a number of them or until there are none. */
  async settle(most = 100_000): Promise<void> {
    await this.happen(most);
    await this.clock.pass(0, () => this.happen(most));
  }

  async wait(ms: number): Promise<void> {
    await this.settle();
    await this.clock.pass(ms, () => this.happen(100_000));
  }

  /** Lets events happen until the work is done. */
  async until<Result>(work: Promise<Result>, { network = true } = {}): Promise<Result> {
    let isDone = false;
    void Promise.allSettled([work]).then(() => (isDone = true));
    for (await this.rest(); !isDone; await this.rest()) {
      if (!this.isAlive) throw new Killed();
      if (!(await this.nextEvent(network))) throw new Error("The app waits for what cannot come.");
    }
    return work;
  }

  async happen(most: number): Promise<void> {
    await this.rest();
    for (let count = 0; count < most && (await this.nextEvent(true)); count += 1) await this.rest();
  }

  private async rest(): Promise<void> {
    await appAtRest();
    if (this.isAlive) this.onRest();
  }

  /** Storage calls keep their order, as AsyncStorage's do. Requests and replies overtake each other. */
  private async nextEvent(withNetwork: boolean): Promise<boolean> {
    const { outbound, inbound } = this.network;
    const events: (() => unknown)[] = [];
    if (this.isUsingStorage) {
      events.push(() => {
        this.storageCalls[0]!();
        this.storageCalls.shift();
      });
    }
    if (withNetwork && outbound.size > 0) {
      const [sent, travel] = this.chance.pick([...outbound])!;
      events.push(() => outbound.delete(sent) && travel());
    }
    if (withNetwork && inbound.size > 0) {
      const arrive = this.chance.pick([...inbound])!;
      events.push(() => inbound.delete(arrive) && arrive());
    }
    await this.chance.pick(events)?.();
    return events.length > 0;
  }

  private diesNow(): boolean {
    if (this.killIn-- > 0) return false;
    this.killIn = Infinity;
    this.kill();
    return true;
  }
}
