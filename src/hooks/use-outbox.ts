import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { connection } from "@/services/device/connection";
import type { OutboxEntry } from "@/services/outbox/entry";
import { useWorkspace } from "./use-workspace";

/** The component renders again only when an entry that it asked for changes. */
export function useEntries(wanted: (entry: OutboxEntry) => boolean = () => true): OutboxEntry[] {
  return useStore(
    useWorkspace().outbox.state,
    useShallow(({ entries }) => entries.filter(wanted)),
  );
}

export function useIsOffline(): boolean {
  const online = useStore(connection, (state) => state.online);
  const answering = useStore(useWorkspace().reads.contact, (state) => state.answering);
  return !online || !answering;
}

export interface SyncStatus {
  pending: number;
  needsDriver: boolean;
  lastSyncAt: number | null;
}

export function useSyncStatus(): SyncStatus {
  const { outbox, reads } = useWorkspace();
  return {
    pending: useStore(outbox.state, ({ entries }) => entries.length),
    needsDriver:
      useStore(outbox.state, ({ entries }) => entries.some(({ state }) => state !== "queued")) ||
      outbox.unreadableCount > 0,
    lastSyncAt: useStore(reads.contact, ({ lastSyncAt }) => lastSyncAt),
  };
}
