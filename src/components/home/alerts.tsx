import { documentStatuses } from "@driver-shifts/domain/expiry";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DocumentRow } from "@/components/pay/document-row";
import { Section } from "@/components/ui/card";
import { MaintenanceRow } from "@/components/vehicle/maintenance";
import { useToday } from "@/hooks/use-clock";
import { useDriver } from "@/hooks/use-driver";
import { useMaintenance } from "@/hooks/use-vehicle";

const openPay = (): void => router.navigate("/pay");
const openVehicle = (): void => router.navigate("/vehicle");

export const Alerts = memo(function Alerts(): ReactElement | null {
  const { t } = useTranslation();
  const documents = documentStatuses(useDriver(), useToday()).filter(
    ({ state }) => state === "expiring" || state === "expired",
  );
  const tasks =
    useMaintenance()?.filter(({ state }) => state === "due" || state === "due_soon") ?? [];
  if (documents.length + tasks.length === 0) return null;
  return (
    <Section title={t("home.alerts")}>
      {documents.map((document) => (
        <DocumentRow key={document.kind} {...document} onPress={openPay} />
      ))}
      {tasks.map((task) => (
        <MaintenanceRow key={task.task} {...task} onPress={openVehicle} />
      ))}
    </Section>
  );
});
