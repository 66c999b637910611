import { useQuery } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { useStore } from "zustand";
import { connection } from "@/services/device/connection";
import type { ResourceName, Resources } from "@/services/reads/resources";
import { useAfterFocus } from "./use-after-focus";
import { useWorkspace } from "./use-workspace";

export interface Read<Value> {
  /** Undefined until it has been read once on this phone. */
  value: Value | undefined;
  /** Why there is no value, once a read has failed. */
  problem?: string;
}

/** The cached answer. The workspace decides when to ask the server again. */
export function useRead<Name extends ResourceName>(name: Name): Read<Resources[Name]> {
  const query = useQuery({ ...useWorkspace().reads.options(name), enabled: false });
  const value = query.data as Resources[Name] | undefined;
  const isOutOfReach = useStore(connection, ({ online }) => value === undefined && !online);
  if (value !== undefined) return { value };
  return { value, problem: isOutOfReach ? "no_connection" : query.error?.message };
}

export interface Refresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Renews a screen's reads whenever it comes into view, and on request. `names` must be a constant. */
export function useRefresh(names: readonly ResourceName[]): Refresh {
  const workspace = useWorkspace();
  const [isRefreshing, setRefreshing] = useState(false);
  // Zones are large and seldom change, so they wait for a launch or a request.
  useAfterFocus(
    useCallback(
      () => void workspace.refresh(names.filter((name) => name !== "zones")),
      [workspace, names],
    ),
  );
  return {
    isRefreshing,
    refresh: () => {
      setRefreshing(true);
      void workspace.engine.run();
      void workspace.refresh(names).finally(() => setRefreshing(false));
    },
  };
}
