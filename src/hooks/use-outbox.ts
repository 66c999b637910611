import { startTransition, useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { shallow, useShallow } from "zustand/shallow";
import { connection } from "@/services/device/connection";
import type { OutboxEntry } from "@/services/outbox/entry";
import { useWorkspace } from "./use-workspace";

type Entries = readonly OutboxEntry[];

/**
 * The component renders again only when what it selected changes. It does so in a transition,
 * which `useStore` cannot, so that a save is confirmed before the screens behind it are redrawn.
 */
function useOutbox<Value>(select: (entries: Entries) => Value): Value {
  const { outbox } = useWorkspace();
  const [, redraw] = useState(outbox.entries);
  const follow = useEffectEvent((entries: Entries, before: Entries) => {
    if (!shallow(select(entries), select(before))) startTransition(() => redraw(entries));
  });
  const catchUp = useEffectEvent(() => startTransition(() => redraw(outbox.entries)));
  useEffect(() => {
    catchUp();
    return outbox.state.subscribe(({ entries }, before) => follow(entries, before.entries));
  }, [outbox]);
  return useShallow(select)(outbox.entries);
}

export function useEntries(wanted: (entry: OutboxEntry) => boolean = () => true): OutboxEntry[] {
  return useOutbox((entries) => entries.filter(wanted));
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
  const queue = useOutbox((entries) => ({
    pending: entries.length,
    needsDriver: outbox.unreadableCount > 0 || entries.some(({ state }) => state !== "queued"),
  }));
  return { ...queue, lastSyncAt: useStore(reads.contact, ({ lastSyncAt }) => lastSyncAt) };
}
