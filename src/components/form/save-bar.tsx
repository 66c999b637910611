import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import type { LucideIcon } from "@/components/ui/icons";
import { Notice, Remark } from "@/components/ui/notice";
import type { DraftForm } from "@/hooks/use-draft-form";

type Progress = Omit<DraftForm<FieldValues, unknown>, "fields">;

export function SaveBar({
  form,
  label,
  icon,
}: {
  form: Progress;
  label?: string;
  icon?: LucideIcon;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {form.saveFailed && <Notice tone="bad" title={t("form.notSaved")} />}
      {form.needsAttention && <Remark inFooter tone="bad" text={t("form.needsAttention")} />}
      <Button
        label={label ?? t("action.save")}
        icon={icon}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
}

/** Values that come back from a draft must not pass for a saved record. */
export function RestoredNotice({ form }: { form: Progress }): ReactElement | null {
  const { t } = useTranslation();
  return form.wasRestored ? <Notice tone="info" title={t("form.restored")} /> : null;
}
