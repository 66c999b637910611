import { DEFAULT_PAGE_SIZE } from "@driver-shifts/domain/limits";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { overlayList, type Shown } from "@/services/reads/overlay";
import { LIST_ENTITIES, type ListName, type ListRecord } from "@/services/reads/resources";
import { useEntries } from "./use-outbox";
import { useRead, type Read } from "./use-read";
import { useWorkspace } from "./use-workspace";

export interface Paging {
  loadOlder: () => void;
  state: "idle" | "loading" | "failed";
}

export interface RecordList<Value> extends Read<Shown<Value>[]> {
  paging: Paging;
}

/** A list with the unsent changes laid over it, newest first. */
export function useRecords<Name extends ListName>(name: Name): RecordList<ListRecord<Name>> {
  const { reads } = useWorkspace();
  const { value: firstPage, problem } = useRead(name);
  const entries = useEntries(({ entity }) => entity === LIST_ENTITIES[name]);

  const lastId = firstPage?.[DEFAULT_PAGE_SIZE - 1]?.id;
  const older = useInfiniteQuery({
    queryKey: [name, "older", lastId],
    queryFn: ({ pageParam }): Promise<ListRecord<Name>[]> => reads.olderPage(name, pageParam),
    initialPageParam: lastId ?? "",
    getNextPageParam: (page) => page[DEFAULT_PAGE_SIZE - 1]?.id,
    enabled: false,
    gcTime: 0,
  });
  const olderPages = older.data?.pages;

  const value = useMemo(() => {
    const shown = overlayList(
      name,
      [...(olderPages?.flatMap((page) => page) ?? []), ...(firstPage ?? [])],
      entries,
    );
    return firstPage === undefined && shown.length === 0 ? undefined : shown;
  }, [name, firstPage, olderPages, entries]);

  const hasOlder = olderPages ? older.hasNextPage : lastId !== undefined;
  const loadOlder = (): void => {
    if (hasOlder) void older.fetchNextPage({ cancelRefetch: false });
  };
  return {
    value,
    problem,
    paging: { loadOlder, state: older.isFetching ? "loading" : older.isError ? "failed" : "idle" },
  };
}

export function useRecord<Name extends ListName>(
  name: Name,
  id: string | undefined,
): Shown<ListRecord<Name>> | undefined {
  return useRecords(name).value?.find(({ record }) => record.id === id);
}
