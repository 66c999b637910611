import { lazy, Suspense, type ReactElement } from "react";
import type { SheetProps } from "./sheet-panel";

/** Only sheets need the gesture and animation libraries, so the first screen does not wait for them. */
export function loadSheet(): Promise<typeof import("./sheet-panel")> {
  return import("./sheet-panel");
}

const SheetPanel = lazy(loadSheet);

export function Sheet(props: SheetProps): ReactElement {
  return (
    <Suspense>
      <SheetPanel {...props} />
    </Suspense>
  );
}
