import { signInSchema, type SignIn } from "@driver-shifts/domain/wire/account";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { Api } from "./api/api";
import type { Ports } from "./ports";
import { decode, encode } from "./storage/format";
import { Shelf } from "./storage/shelf";
import { Workspace } from "./workspace";

const INSTALLED_KEY = "installed";

export interface SessionState {
  workspace: Workspace | null;
  /** The phone number of a driver whose session the server ended, ready for signing in again. */
  endedFor: string | null;
  /** Somebody has signed in on this phone before, so their invitation is spent. */
  wasUsed: boolean;
}

/** Who is signed in. Ending a session removes its tokens and nothing else, so the queue resumes at the next sign-in. */
export class Session {
  readonly state = createStore<SessionState>(() => ({
    workspace: null,
    endedFor: null,
    wasUsed: false,
  }));

  /** A refresh that ends during a sign-out must not put its tokens back in the vault. */
  private readonly inTurn = pLimit(1);

  constructor(private readonly ports: Ports) {}

  get workspace(): Workspace | null {
    return this.state.getState().workspace;
  }

  /** Needs no network. */
  async restore(): Promise<void> {
    const signIn = decode((await this.ports.vault.read()) ?? "", signInSchema);
    if (!signIn) {
      const keys = await this.ports.store.getAllKeys();
      return this.state.setState({ wasUsed: keys.some((key) => key.endsWith(INSTALLED_KEY)) });
    }
    const shelf = await this.shelfOf(signIn);
    // The iOS keychain outlives an uninstall, and the phone may have changed hands since.
    if (shelf.keys(INSTALLED_KEY).length > 0) this.open(signIn, shelf);
    else await this.ports.vault.clear();
  }

  async begin(signIn: SignIn): Promise<Workspace> {
    const shelf = await this.shelfOf(signIn);
    // A full disk must not stop a driver from signing in to send what fills it.
    await shelf.writeIfRoom(INSTALLED_KEY, true);
    await this.remember(signIn);
    return this.open(signIn, shelf);
  }

  async signOut(): Promise<void> {
    const { workspace } = this;
    await this.inTurn(async () => {
      await this.ports.vault.clear();
      this.close(null);
    });
    // Without signal the server's session runs out by itself; its tokens are gone from here either way.
    void workspace?.api.logOut().catch(() => undefined);
  }

  private shelfOf({ driver }: SignIn): Promise<Shelf> {
    return Shelf.open(this.ports.store, `driver/${driver.id}/`);
  }

  /** If this fails, the session lasts until the app closes, and then the driver signs in again. */
  private async remember(signIn: SignIn): Promise<void> {
    await this.ports.vault.write(encode(signIn)).catch(() => undefined);
  }

  private open({ driver, ...tokens }: SignIn, shelf: Shelf): Workspace {
    const isCurrent = (): boolean => this.workspace?.api === api;
    const api: Api = new Api(this.ports, tokens, {
      refreshed: (renewed) =>
        this.inTurn(async () => {
          if (isCurrent()) await this.remember({ ...renewed, driver });
        }),
      ended: () => {
        if (!isCurrent()) return;
        this.close(workspace.driver.phone);
        void this.ports.vault.clear().catch(() => undefined);
      },
    });
    const workspace = new Workspace(api, shelf, driver, this.ports);
    this.workspace?.close();
    this.state.setState({ workspace, endedFor: null, wasUsed: true });
    return workspace;
  }

  private close(endedFor: string | null): void {
    this.workspace?.close();
    this.state.setState({ workspace: null, endedFor });
  }
}
