import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Wrap } from "@/components/ui/card";
import { Pencil } from "@/components/ui/icons";
import { useSave } from "@/hooks/use-save";
import type { Change } from "@/services/outbox/entry";
import type { Question } from "@/store/dialog";

interface EditActionsProps {
  onEdit: () => void;
  withdrawal: Change;
  /** Asked before withdrawing. The default asks about deleting. */
  question?: Question & { confirmLabel: string };
  onWithdrawn?: () => void;
}

/** What a driver can do with a record until the company acts on it. */
export function EditActions({
  onEdit,
  withdrawal,
  question,
  onWithdrawn,
}: EditActionsProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const asked = question ?? {
    title: t("form.deleteTitle"),
    message: t("form.deleteHelp"),
    confirmLabel: t("action.delete"),
  };
  const withdraw = async (): Promise<void> => {
    if (await save(withdrawal, { ...asked, destructive: true })) onWithdrawn?.();
  };
  return (
    <Wrap className="gap-x-2 gap-y-2">
      <Button
        variant="secondary"
        icon={Pencil}
        label={t("action.edit")}
        className="grow"
        onPress={onEdit}
      />
      <Button
        variant="danger"
        label={asked.confirmLabel}
        className="grow"
        onPress={() => void withdraw()}
      />
    </Wrap>
  );
}
