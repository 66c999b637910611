import { PortalHost } from "@rn-primitives/portal";
import { QueryClientProvider } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { Platform } from "react-native";
import { loadSheet } from "@/components/ui/sheet";
import { useReminders } from "@/hooks/use-reminders";
import { useWorkspace, WorkspaceContext } from "@/hooks/use-workspace";
import { connection } from "@/services/device/connection";
import { onForeground } from "@/services/device/system";
import type { Workspace } from "@/services/workspace";

/** What goes on behind the screens while a driver is signed in. */
function Upkeep(): null {
  const workspace = useWorkspace();
  useReminders();

  useEffect(() => {
    void workspace.sync();
    const stops = [
      onForeground(() => void workspace.sync()),
      connection.subscribe(({ online }, before) => {
        if (online && !before.online) void workspace.sync({ now: true });
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [workspace]);

  useEffect(() => {
    const interrupted = workspace.drafts.interruptedCapture;
    // Pruning waits for another launch, so that it cannot meet the recovered photo on its way in.
    if (interrupted) router.navigate(interrupted.href);
    else void workspace.prunePhotos();
  }, [workspace]);

  // A browser must have it before the signal goes.
  useEffect(() => {
    if (Platform.OS === "web") loadSheet();
  }, []);

  return null;
}

export function WorkspaceProvider({
  workspace,
  children,
}: PropsWithChildren<{ workspace: Workspace }>): ReactElement {
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.reads.client}>
        {children}
        <PortalHost />
        <Upkeep />
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
