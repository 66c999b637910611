import { Portal } from "@rn-primitives/portal";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { Fragment, type ReactElement } from "react";

// The open sheet is part of the address, so it comes back if the app is ended behind the camera.

export function openSheet(sheet: string, id?: string): void {
  router.setParams({ sheet, id });
}

export function closeSheet(): void {
  router.setParams({ sheet: undefined, id: undefined });
}

interface RecordSheetProps {
  name: string;
  /** Gets the id of the record to show, or none for a new one. */
  children: (id: string | undefined) => ReactElement | null;
}

/** Puts a sheet above the tabs while the address asks for it. */
export function RecordSheet({ name, children }: RecordSheetProps): ReactElement | null {
  const { sheet, id } = useLocalSearchParams<{ sheet?: string; id?: string }>();
  if (!useIsFocused() || sheet !== name) return null;
  return (
    <Portal name={name}>
      <Fragment key={`${name}/${id}`}>{children(id)}</Fragment>
    </Portal>
  );
}
