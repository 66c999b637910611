import type { Driver } from "@driver-shifts/domain/wire/driver";
import { useEntries } from "./use-outbox";
import { useRead } from "./use-read";
import { useWorkspace } from "./use-workspace";

export function useDriver(): Driver {
  const { driver } = useWorkspace();
  // The workspace joins these two; asking for them here renders again when either changes.
  useRead("driver");
  useEntries(({ entityId }) => entityId === driver.id);
  return driver;
}
