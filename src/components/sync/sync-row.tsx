import { toIso } from "@driver-shifts/domain/calendar";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CircleAlert, CloudCheck, CloudOff, CloudUpload } from "@/components/ui/icons";
import { Pill } from "@/components/ui/pill";
import { Row } from "@/components/ui/row";
import { useIsOffline, useSyncStatus } from "@/hooks/use-outbox";

/** The pending count, when the last sync was, and whether the phone is offline. */
export const SyncRow = memo(function SyncRow({
  opensOutbox = false,
}: {
  opensOutbox?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { pending, needsDriver, lastSyncAt } = useSyncStatus();
  const isOffline = useIsOffline();
  const lastSync =
    lastSyncAt === null ? t("sync.neverSynced") : t("sync.lastSync", { at: toIso(lastSyncAt) });
  return (
    <Row
      icon={needsDriver ? CircleAlert : pending > 0 ? CloudUpload : CloudCheck}
      tone={needsDriver ? "bad" : pending > 0 ? "info" : "muted"}
      title={pending > 0 ? t("sync.pending", { count: pending }) : t("sync.allSent")}
      detail={needsDriver && opensOutbox ? t("sync.needsYou") : lastSync}
      onPress={opensOutbox ? () => router.push("/outbox") : undefined}
    >
      {isOffline && <Pill icon={CloudOff} label={t("sync.offline")} />}
    </Row>
  );
});

/** Tells of a failed or refused entry where the driver is looking at the records themselves. */
export function SyncTrouble(): ReactElement | null {
  return useSyncStatus().needsDriver ? <SyncRow opensOutbox /> : null;
}
