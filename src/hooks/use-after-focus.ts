import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

const DRAWN_AFTER_MS = 250;

/** Runs each time the screen comes into view, but only once it is drawn. `action` must keep its identity. */
export function useAfterFocus(action: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(action, DRAWN_AFTER_MS);
      return () => clearTimeout(timer);
    }, [action]),
  );
}
