import { useEffect, useEffectEvent, useReducer } from "react";
import { useStore } from "zustand";
import { shallow, useShallow } from "zustand/shallow";
import { afterPaint } from "@/lib/after-paint";
import { connection } from "@/services/device/connection";
import type { OutboxEntry } from "@/services/outbox/entry";
import { useWorkspace } from "./use-workspace";

/**
 * The component renders again only when what it selected changes, and a frame later, so that a
 * save is confirmed before the screens behind it are redrawn.
 */
function useOutbox<Value>(select: (entries: readonly OutboxEntry[]) => Value): Value {
  const { outbox } = useWorkspace();
  const selected = useShallow(select)(outbox.entries);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const catchUp = useEffectEvent(() => {
    if (!shallow(select(outbox.entries), selected)) redraw();
  });
  useEffect(() => {
    catchUp();
    return outbox.state.subscribe(() => afterPaint(catchUp));
  }, [outbox, selected]);
  return selected;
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
