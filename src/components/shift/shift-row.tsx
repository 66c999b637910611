import { distanceKm } from "@driver-shifts/domain/odometer";
import type { Shift } from "@driver-shifts/domain/wire/shift";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SyncPill } from "@/components/sync/pills";
import { Empty } from "@/components/ui/empty-state";
import { Flag, Route } from "@/components/ui/icons";
import { Pill } from "@/components/ui/pill";
import { Row } from "@/components/ui/row";
import { useLook } from "@/hooks/use-look";
import type { Shown } from "@/services/reads/overlay";
import { hoursText } from "./shift-words";

export const ShiftRow = memo(function ShiftRow({
  record: shift,
  syncState,
}: Shown<Shift>): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  const km = distanceKm(shift);
  const isActive = shift.status === "active";
  const isFlagged = shift.flags.length > 0;
  return (
    <Row
      icon={Route}
      tone={isActive ? "good" : "muted"}
      title={format.shortDate(shift.startAt)}
      amount={
        km === null ? t(isActive ? "shift.active" : "shift.notEnded") : t("unit.distance", { km })
      }
      detail={hoursText(t, format, shift)}
      onPress={() => router.push(`/shift/${shift.id}`)}
    >
      {(isFlagged || syncState !== "synced") && (
        <>
          {isFlagged && <Pill tone="warn" icon={Flag} label={t("shift.flagged")} />}
          {syncState !== "synced" && <SyncPill state={syncState} />}
        </>
      )}
    </Row>
  );
});

export function NoShifts(): ReactElement {
  const { t } = useTranslation();
  return <Empty icon={Route} title={t("home.noShifts")} message={t("home.noShiftsHelp")} />;
}
