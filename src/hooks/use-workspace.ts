import { createContext, use } from "react";
import type { Workspace } from "@/services/workspace";

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error("This screen needs a signed-in driver.");
  return workspace;
}
