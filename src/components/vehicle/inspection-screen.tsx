import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MissingScreen } from "@/components/navigation/dead-ends";
import { PhotoLink } from "@/components/photo/photo";
import { Button } from "@/components/ui/button";
import { Card, Wrap } from "@/components/ui/card";
import { CircleCheck, CircleX } from "@/components/ui/icons";
import { RowBody } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { useLook } from "@/hooks/use-look";
import { useRecord } from "@/hooks/use-records";
import { InspectionPills } from "./report-rows";

/** Failed items come first, each offering a fault report. */
export function InspectionScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  const shown = useRecord("inspections", id);
  if (!shown) return <MissingScreen />;
  const items = [...shown.record.items].sort((a, b) => Number(a.ok) - Number(b.ok));
  return (
    <Screen title={t("entry.inspection")} subtitle={format.date(shown.record.createdAt)}>
      <Wrap className="gap-x-1.5">
        <InspectionPills {...shown} />
      </Wrap>
      {items.map(({ code, ok, photoId }) => (
        <Card key={code} className="p-3">
          <RowBody
            icon={ok ? CircleCheck : CircleX}
            tone={ok ? "good" : "bad"}
            title={t(`check.${code}`)}
            amount={t(ok ? "inspection.pass" : "inspection.fail")}
          />
          {photoId !== null && (
            <PhotoLink photoId={photoId} label={t("photo.title")} className="h-40" />
          )}
          {!ok && (
            <Button
              variant="secondary"
              label={t("fault.add")}
              onPress={() => router.push(`/fault/report?item=${code}`)}
            />
          )}
        </Card>
      ))}
    </Screen>
  );
}
