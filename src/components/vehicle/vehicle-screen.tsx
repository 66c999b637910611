import { router } from "expo-router";
import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SyncTrouble } from "@/components/sync/sync-row";
import { Button } from "@/components/ui/button";
import { Card, Section, Wrap } from "@/components/ui/card";
import { Choice } from "@/components/ui/choice";
import { Empty } from "@/components/ui/empty-state";
import { ClipboardCheck, Wrench } from "@/components/ui/icons";
import { ListScreen } from "@/components/ui/list-screen";
import { useRead, useRefresh } from "@/hooks/use-read";
import { useRecords } from "@/hooks/use-records";
import { useVehicle } from "@/hooks/use-vehicle";
import { MaintenanceSection } from "./maintenance";
import { ReportRow } from "./report-rows";
import { VehicleSummary } from "./vehicle-summary";

const LISTS = ["faults", "inspections"] as const;
const READS = ["vehicle", "maintenanceRules", "maintenanceRecords", ...LISTS] as const;
const WORDS = { faults: "fault", inspections: "inspection" } as const;

function VehicleCard(): ReactElement | null {
  const vehicle = useVehicle().value;
  return vehicle === undefined ? null : (
    <Card hero>
      <VehicleSummary vehicle={vehicle} />
    </Card>
  );
}

export const VehicleScreen = memo(function VehicleScreen(): ReactElement {
  const { t } = useTranslation();
  const vehicle = useRead("vehicle").value;
  const [showing, show] = useState<(typeof LISTS)[number]>("faults");
  return (
    <ListScreen
      root
      title={t("tabs.vehicle")}
      refresh={useRefresh(READS)}
      header={
        <>
          <SyncTrouble />
          <VehicleCard />
          <MaintenanceSection />
          <Section title={t("vehicle.history")}>
            <Choice
              label={t("vehicle.history")}
              options={LISTS.map((value) => ({ value, label: t(`${WORDS[value]}.list`) }))}
              value={showing}
              onChange={show}
            />
          </Section>
        </>
      }
      list={useRecords(showing)}
      keyOf={({ record }) => record.id}
      renderItem={(shown) => <ReportRow {...shown} />}
      empty={
        <Empty
          icon={showing === "faults" ? Wrench : ClipboardCheck}
          title={t(`${WORDS[showing]}.none`)}
          message={t(`${WORDS[showing]}.noneHelp`)}
        />
      }
      footer={
        vehicle && (
          <Wrap className="items-stretch gap-x-2 gap-y-2">
            <Button
              variant="secondary"
              label={t("fault.add")}
              className="grow"
              onPress={() => router.navigate("/fault/report")}
            />
            <Button
              label={t("inspection.add")}
              className="grow"
              onPress={() => router.navigate("/inspection/new")}
            />
          </Wrap>
        )
      }
    />
  );
});
