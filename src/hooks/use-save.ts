import { useTranslation } from "react-i18next";
import type { Change } from "@/services/outbox/entry";
import { ask, type Question } from "@/store/dialog";
import { useWorkspace } from "./use-workspace";

/** Saves a change that has no form, after asking if there is a question. Resolves to whether it was saved. */
export function useSave(): (change: Change, question?: Question) => Promise<boolean> {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  return async (change, question) => {
    if (question && !(await ask(question))) return false;
    try {
      await workspace.save(change);
      return true;
    } catch {
      return ask({ title: t("screen.crashed"), message: t("form.notSaved") });
    }
  };
}
