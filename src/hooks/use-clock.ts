import { kuwaitDay } from "@driver-shifts/domain/calendar";
import { useSyncExternalStore } from "react";

function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, 1000);
  return () => clearInterval(timer);
}

/** Something read from the clock. The component renders again only when the reading changes. */
export function useClock<Reading extends string | number | boolean>(
  read: (now: number) => Reading,
): Reading {
  return useSyncExternalStore(everySecond, () => read(Date.now()));
}

export function useToday(): string {
  return useClock(kuwaitDay);
}
