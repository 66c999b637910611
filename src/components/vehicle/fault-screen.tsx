import { isEditable } from "@driver-shifts/domain/editing";
import { isolated } from "@driver-shifts/domain/locale-format";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EditActions } from "@/components/form/edit-actions";
import { MissingScreen } from "@/components/navigation/dead-ends";
import { PhotoLink } from "@/components/photo/photo";
import { CompanyNote } from "@/components/sync/pills";
import { Wrap } from "@/components/ui/card";
import { goBack, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useLook } from "@/hooks/use-look";
import { useRecord } from "@/hooks/use-records";
import { recordChange } from "@/services/outbox/changes";
import { FaultPills } from "./report-rows";

export function FaultScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  const shown = useRecord("faults", id);
  if (!shown) return <MissingScreen />;
  const fault = shown.record;
  const actions = isEditable(fault) && (
    <EditActions
      onEdit={() => router.push(`/fault/report?id=${id}`)}
      withdrawal={recordChange("faultReport", "delete", fault)}
      onWithdrawn={goBack}
    />
  );
  return (
    <Screen title={t("entry.fault")} subtitle={format.date(fault.createdAt)} footer={actions}>
      <Wrap className="gap-x-1.5">
        <FaultPills {...shown} />
      </Wrap>
      <Text>{isolated(fault.description)}</Text>
      <CompanyNote note={fault.companyNote} />
      {fault.photoIds.map((photoId) => (
        <PhotoLink key={photoId} photoId={photoId} label={t("photo.title")} className="h-48" />
      ))}
    </Screen>
  );
}
