import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { QueryClient, type Query, type QueryFunction } from "@tanstack/react-query";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Api } from "../api/api";
import { ApiError } from "../api/http";
import type { Ports } from "../ports";
import type { Shelf } from "../storage/shelf";
import { RESOURCES, type ListName, type ResourceName, type Resources } from "./resources";

export const READ_PREFIX = "read/";
const LAST_SYNC_KEY = "last-sync";
const FRESH_FOR_MS = MINUTE_MS;

export interface ReadOptions<Value> {
  queryKey: [ResourceName];
  queryFn: QueryFunction<Value>;
  initialData: () => Value | undefined;
  initialDataUpdatedAt: number;
}

/** The server's answers for one driver: shown at once from storage, and renewed behind the screen. */
export class Reads {
  readonly client = new QueryClient({
    defaultOptions: {
      queries: { staleTime: FRESH_FOR_MS, gcTime: Infinity, retry: false, networkMode: "always" },
    },
  });
  /** `answering` is false when the phone has a connection on which our server does not answer. */
  readonly contact = createStore<{ lastSyncAt: number | null; answering: boolean }>(() => ({
    lastSyncAt: null,
    answering: true,
  }));
  /** The query client's own idea of freshness would stop all reading once the clock is set back. */
  private readonly readAt = new Map<ResourceName, number>();
  private closed = false;

  constructor(
    private readonly api: Api,
    private readonly shelf: Shelf,
    private readonly ports: Pick<Ports, "clock" | "network">,
  ) {
    this.contact.setState({ lastSyncAt: shelf.read(LAST_SYNC_KEY, z.number()) ?? null });
  }

  options<Name extends ResourceName>(name: Name): ReadOptions<Resources[Name]> {
    const { path, schema } = RESOURCES[name];
    return {
      queryKey: [name],
      queryFn: async (context) => {
        const isDropped = (): boolean => context.signal.aborted;
        const value = await this.fetch(path, schema, isDropped);
        if (isDropped()) return value;
        this.readAt.set(name, this.ports.clock.now());
        await this.store(READ_PREFIX + name, value);
        return value;
      },
      initialData: () => this.shelf.read(READ_PREFIX + name, schema),
      initialDataUpdatedAt: 0,
    };
  }

  /** Undefined until it has been read once on this phone. */
  cached<Name extends ResourceName>(name: Name): Resources[Name] | undefined {
    return this.query(name).state.data;
  }

  /** Only a list's first page is stored, which keeps the phone's history short. */
  olderPage<Name extends ListName>(name: Name, before: string): Promise<Resources[Name]> {
    const { path, schema } = RESOURCES[name];
    return this.fetch(`${path}${path.includes("?") ? "&" : "?"}before=${before}`, schema);
  }

  /** Never rejects: what cannot be read stays as it was. */
  async refresh(names: readonly ResourceName[], { evenIfFresh = true } = {}): Promise<void> {
    const wanted = names.filter((name) => evenIfFresh || !this.isFresh(name));
    await Promise.allSettled(wanted.map((name) => this.query(name).fetch()));
    if (!evenIfFresh) return;
    const cache = this.client.getQueryCache();
    const olderPages = names.flatMap((name) => cache.findAll({ queryKey: [name, "older"] }));
    await Promise.allSettled(
      olderPages.filter(({ state }) => state.data).map((query) => query.fetch()),
    );
  }

  /** Changes a cached value. A read already under way is dropped, since its answer may be older than this. */
  async amend<Name extends ResourceName>(
    name: Name,
    amended: (cached: Resources[Name] | undefined) => Resources[Name] | undefined,
  ): Promise<void> {
    await this.client.cancelQueries({ queryKey: [name], exact: true });
    const value = amended(this.cached(name));
    if (value === undefined) return;
    this.client.setQueryData([name], value);
    await this.store(READ_PREFIX + name, value);
  }

  close(): void {
    this.closed = true;
    this.client.clear();
  }

  private query<Name extends ResourceName>(name: Name): Query<Resources[Name]> {
    const options = this.client.defaultQueryOptions(this.options(name));
    return this.client.getQueryCache().build(this.client, options);
  }

  private isFresh(name: ResourceName): boolean {
    return Math.abs(this.ports.clock.now() - (this.readAt.get(name) ?? Infinity)) < FRESH_FOR_MS;
  }

  private async fetch<Value>(
    path: string,
    schema: z.ZodType<Value>,
    isDropped?: () => boolean,
  ): Promise<Value> {
    if (this.closed || !this.ports.network.isOnline()) throw new ApiError("no_connection");
    try {
      const value = await this.api.get(path, schema, isDropped);
      this.noteContact();
      return value;
    } catch (error) {
      if (error instanceof ApiError && error.code === "no_connection")
        this.contact.setState({ answering: false });
      throw error;
    }
  }

  private noteContact(): void {
    const now = this.ports.clock.now();
    // The time is shown to the minute, so a burst of reads needs one write.
    const lastSyncAt = now - (now % MINUTE_MS);
    if (lastSyncAt !== this.contact.getState().lastSyncAt)
      void this.store(LAST_SYNC_KEY, lastSyncAt);
    this.contact.setState({ lastSyncAt, answering: true });
  }

  private async store(key: string, value: unknown): Promise<void> {
    if (!this.closed) await this.shelf.writeIfRoom(key, value);
  }
}
