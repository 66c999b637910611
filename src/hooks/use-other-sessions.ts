import { otherSessionSchema, type OtherSession } from "@driver-shifts/domain/wire/account";
import { useCallback, useState } from "react";
import { expectBody } from "@/services/api/http";
import { useAfterFocus } from "./use-after-focus";
import { useTask, type Task } from "./use-task";
import { useWorkspace } from "./use-workspace";

/** Neither cached nor queued: a late request would sign out a phone that the driver has taken up since. */
export function useOtherSessions(): { sessions: OtherSession[]; end: Task<void> } {
  const { api } = useWorkspace();
  const [sessions, setSessions] = useState<OtherSession[]>([]);
  const call = useCallback(
    async (method: "GET" | "DELETE") => {
      const reply = await api.call({ method, path: "/driver/other-sessions" });
      setSessions(expectBody(reply, otherSessionSchema.array()));
    },
    [api],
  );
  useAfterFocus(useCallback(() => void call("GET").catch(() => undefined), [call]));
  return { sessions, end: useTask(() => call("DELETE")) };
}
