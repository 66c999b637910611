import type { MaintenanceTask } from "@driver-shifts/domain/maintenance";
import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/ui/card";
import { Wrench } from "@/components/ui/icons";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useMaintenance } from "@/hooks/use-vehicle";
import { joined } from "@/lib/words";

const TONES = { due: "bad", due_soon: "warn", no_record: "muted", ok: "good" } as const;
const COMMON_TASKS = [
  "oil_change",
  "tyre_change",
  "brake_check",
  "chain_service",
  "air_filter",
  "general_service",
] as const;

/** The common tasks are translated; a company's own shows as it was typed. */
function taskName(t: TFunction, task: string): string {
  const key = task.toLowerCase().replace(/[\s-]+/g, "_");
  const common = COMMON_TASKS.find((candidate) => candidate === key);
  return common ? t(`task.${common}`) : task;
}

export const MaintenanceRow = memo(function MaintenanceRow({
  task,
  state,
  remainingKm: km,
  remainingDays: days,
  onPress,
}: MaintenanceTask & { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const name = taskName(t, task);
  const remains = joined(
    km === null
      ? null
      : t(km < 0 ? "maintenance.kmOver" : "maintenance.kmLeft", { km: Math.abs(km) }),
    days === null
      ? null
      : t(days < 0 ? "maintenance.daysOver" : "maintenance.daysLeft", { count: Math.abs(days) }),
  );
  return (
    <Row
      icon={Wrench}
      tone={TONES[state]}
      title={
        state === "due" || state === "due_soon" ? t(`maintenance.${state}`, { task: name }) : name
      }
      detail={state === "no_record" ? t("maintenance.noRecord") : remains}
      onPress={onPress}
    />
  );
});

export function MaintenanceSection(): ReactElement | null {
  const { t } = useTranslation();
  const tasks = useMaintenance();
  if (!tasks) return null;
  return (
    <Section title={t("maintenance.title")}>
      {tasks.length === 0 && <Text ink="muted">{t("maintenance.noRules")}</Text>}
      {tasks.map((task) => (
        <MaintenanceRow key={task.task} {...task} />
      ))}
    </Section>
  );
}
