import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { CrashScreen } from "./dead-ends";

/** Screens draw their own headers, which follow the chosen language's direction and font. */
export function ScreenStack(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashScreen} />
  );
}
