import "@/theme/tailwind.css";
import { Slot } from "expo-router";
import type { ReactElement } from "react";
import { AppProvider } from "@/providers/app-provider";

export default function RootLayout(): ReactElement {
  return (
    <AppProvider>
      <Slot />
    </AppProvider>
  );
}
