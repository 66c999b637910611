import { DAY_MS, toIso } from "@driver-shifts/domain/calendar";
import { DELETION_GRACE_DAYS } from "@driver-shifts/domain/limits";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { UserX } from "@/components/ui/icons";
import { Notice } from "@/components/ui/notice";
import { useDriver } from "@/hooks/use-driver";
import { useSave } from "@/hooks/use-save";
import { accountChange } from "@/services/outbox/changes";

export const DeletionBanner = memo(function DeletionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { id, deletionRequestedAt } = useDriver();
  const save = useSave();
  if (deletionRequestedAt === null) return null;
  const at = toIso(Date.parse(deletionRequestedAt) + DELETION_GRACE_DAYS * DAY_MS);
  return (
    <Notice
      tone="bad"
      icon={UserX}
      title={t("deletion.pending")}
      message={t("deletion.pendingHelp", { at })}
    >
      <Button
        variant="secondary"
        label={t("deletion.cancel")}
        className="bg-canvas"
        onPress={() => void save(accountChange("deletion", id, { deletionRequestedAt: null }))}
      />
    </Notice>
  );
});

export function DeletionRequest(): ReactElement {
  const { t } = useTranslation();
  const { id, deletionRequestedAt } = useDriver();
  const save = useSave();
  if (deletionRequestedAt !== null) return <DeletionBanner />;
  const request = (): void =>
    void save(accountChange("deletion", id, { deletionRequestedAt: new Date().toISOString() }), {
      title: t("deletion.title"),
      message: t("deletion.help"),
      confirmLabel: t("deletion.confirm"),
      destructive: true,
    });
  return <Button variant="danger" label={t("deletion.request")} onPress={request} />;
}
