import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { ScreenStack } from "@/components/navigation/screen-stack";
import { WorkspaceProvider } from "@/providers/workspace-provider";
import { useSession } from "@/store/session";

export const unstable_settings = { anchor: "(tabs)" };

export default function DriverLayout(): ReactElement {
  const { workspace, wasUsed } = useSession();
  if (!workspace) return <Redirect href={wasUsed ? "/sign-in" : "/activate"} />;
  return (
    <WorkspaceProvider workspace={workspace}>
      <ScreenStack />
    </WorkspaceProvider>
  );
}
