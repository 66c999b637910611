import { isolated } from "@driver-shifts/domain/locale-format";
import type { FaultReport } from "@driver-shifts/domain/wire/fault";
import type { Inspection } from "@driver-shifts/domain/wire/inspection";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusPill, SyncPill } from "@/components/sync/pills";
import { ClipboardCheck, TriangleAlert } from "@/components/ui/icons";
import { Pill } from "@/components/ui/pill";
import { Row } from "@/components/ui/row";
import { useLook } from "@/hooks/use-look";
import { excerpt } from "@/lib/words";
import type { Shown } from "@/services/reads/overlay";

const SEVERITY_TONES = { low: "muted", medium: "warn", high: "bad" } as const;

export function FaultPills({
  record: { status, severity },
  syncState,
}: Pick<Shown<FaultReport>, "record" | "syncState">): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StatusPill status={status} />
      <Pill label={t(`fault.${severity}`)} tone={SEVERITY_TONES[severity]} icon={TriangleAlert} />
      <SyncPill state={syncState} />
    </>
  );
}

export function InspectionPills({
  record: { items },
  syncState,
}: Pick<Shown<Inspection>, "record" | "syncState">): ReactElement {
  const { t } = useTranslation();
  const count = items.filter(({ ok }) => !ok).length;
  return (
    <>
      {count === 0 ? (
        <Pill tone="good" label={t("inspection.allPassed")} />
      ) : (
        <Pill tone="bad" label={t("inspection.failed", { count })} />
      )}
      <SyncPill state={syncState} />
    </>
  );
}

export const ReportRow = memo(function ReportRow({
  record,
  syncState,
}: Shown<FaultReport | Inspection>): ReactElement {
  const { format } = useLook();
  const day = format.shortDate(record.createdAt);
  return "items" in record ? (
    <Row
      icon={ClipboardCheck}
      title={day}
      detail={format.time(record.createdAt)}
      onPress={() => router.push(`/inspection/${record.id}`)}
    >
      <InspectionPills record={record} syncState={syncState} />
    </Row>
  ) : (
    <Row
      icon={TriangleAlert}
      title={isolated(excerpt(record.description))}
      detail={day}
      onPress={() => router.push(`/fault/${record.id}`)}
    >
      <FaultPills record={record} syncState={syncState} />
    </Row>
  );
});
