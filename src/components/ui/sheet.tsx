import { useEffect, type ComponentType, type ReactElement } from "react";
import { create } from "zustand";
import type { SheetProps } from "./sheet-panel";

// Only sheets need the gesture and animation libraries, so the first screen does not wait for them.
// React's own `lazy` would hold the first sheet back, and never try a failed load again.
const useLoaded = create<{ SheetPanel?: ComponentType<SheetProps> }>(() => ({}));

export function loadSheet(): void {
  import("./sheet-panel").then(
    ({ SheetPanel }) => useLoaded.setState({ SheetPanel }),
    () => undefined,
  );
}

export function Sheet(props: SheetProps): ReactElement | null {
  const { SheetPanel } = useLoaded();
  useEffect(() => loadSheet(), []);
  return SheetPanel ? <SheetPanel {...props} /> : null;
}
