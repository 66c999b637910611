import { kuwaitDay, toIso } from "@driver-shifts/domain/calendar";
import { dayState } from "@driver-shifts/domain/working-day";
import { overlayList, overlayVehicle } from "@/services/reads/overlay";
import type { ListName, ListRecord } from "@/services/reads/resources";
import { Session } from "@/services/session";
import type { Invitation, StandIn } from "../../support/stand-in";
import type { Chance } from "./chance";
import { FakeDevice } from "./fake-device";
import { obtainSignIn } from "./sign-in";

/** The app's real services on a fake device, started and read as its providers and hooks do it. */
export class Phone extends FakeDevice {
  session = new Session(this.boot());

  constructor(
    readonly server: StandIn,
    chance: Chance,
  ) {
    super(server.url, chance);
  }

  get workspace() {
    const { workspace } = this.session;
    if (!workspace) throw new Error("Nobody is signed in.");
    return workspace;
  }

  get entries() {
    return this.workspace.outbox.entries;
  }

  get now() {
    return toIso(this.clock.now());
  }

  get vehicle() {
    return overlayVehicle(this.workspace.reads.cached("vehicle")!, this.entries);
  }

  get floorKm() {
    return this.vehicle.currentOdometerKm;
  }

  get day() {
    return dayState(this.records("shifts"), kuwaitDay(this.now));
  }

  list<Name extends ListName>(name: Name) {
    const cached: ListRecord<Name>[] = this.workspace.reads.cached(name) ?? [];
    return overlayList(name, cached, this.entries);
  }

  records<Name extends ListName>(name: Name) {
    return this.list(name).map(({ record }) => record);
  }

  shown<Name extends ListName>(name: Name, id: string) {
    return this.list(name).find(({ record }) => record.id === id);
  }

  /** Opens the app, killing it first if it runs. Whatever it then sends is still on its way. */
  async launch() {
    this.session = new Session(this.boot());
    await this.until(this.session.restore(), { network: false });
    this.upkeep();
  }

  async signIn(invitation: Invitation) {
    await this.until(this.session.begin(await obtainSignIn(this.server, invitation)));
    this.upkeep();
  }

  signOut() {
    return this.until(this.session.signOut());
  }

  goOffline() {
    this.network.online = false;
  }

  reconnect() {
    this.network.online = true;
    void this.session.workspace?.sync({ now: true });
  }

  /** Reconnects, and lets everything that follows happen. */
  async goOnline() {
    this.reconnect();
    await this.settle();
  }

  private upkeep() {
    void this.session.workspace?.sync();
    void this.session.workspace?.prunePhotos();
  }
}
