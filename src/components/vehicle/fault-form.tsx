import { INSPECTION_CODES } from "@driver-shifts/domain/checklists";
import { isEditable } from "@driver-shifts/domain/editing";
import { faultForm } from "@driver-shifts/domain/forms";
import { MAX_FAULT_PHOTOS } from "@driver-shifts/domain/limits";
import { FAULT_SEVERITIES, type FaultReport } from "@driver-shifts/domain/wire/fault";
import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/components/form/choice-field";
import { Labelled, useField } from "@/components/form/field";
import { RestoredNotice, SaveBar } from "@/components/form/save-bar";
import { TextField } from "@/components/form/text-field";
import { MissingScreen } from "@/components/navigation/dead-ends";
import { PhotoStrip } from "@/components/photo/photo-strip";
import { goBack, Screen } from "@/components/ui/screen";
import { draftOf, useDraftForm } from "@/hooks/use-draft-form";
import { useRecord } from "@/hooks/use-records";
import { useVehicle } from "@/hooks/use-vehicle";
import { editChange, freshRecord, recordChange } from "@/services/outbox/changes";
import type { Shown } from "@/services/reads/overlay";

interface FaultFormProps {
  vehicleId: string;
  shown: Shown<FaultReport> | undefined;
  /** The inspection item whose failure this reports. */
  item: string | undefined;
}

function FaultForm({ vehicleId, shown, item }: FaultFormProps): ReactElement {
  const { t } = useTranslation();
  const fault = shown?.record;
  const code = INSPECTION_CODES.find((candidate) => candidate === item);
  const form = useDraftForm({
    ...draftOf(code ? `fault-${code}` : "fault", fault),
    schema: faultForm,
    initial: {
      description:
        fault?.description ?? (code ? t("inspection.faultText", { item: t(`check.${code}`) }) : ""),
      severity: fault?.severity ?? "",
      photoIds: fault?.photoIds ?? [],
    },
    toChange: (values, id) =>
      shown
        ? editChange("faultReport", shown, values)
        : recordChange("faultReport", "create", {
            ...freshRecord(id),
            vehicleId,
            status: "open",
            ...values,
          }),
    onSaved: goBack,
  });
  const photos = useField({ fields: form.fields, name: "photoIds" });
  const severities = FAULT_SEVERITIES.map((value) => ({
    value,
    label: t(`fault.${value}`),
    alarming: value === "high",
  }));
  return (
    <Screen title={t(fault ? "fault.edit" : "fault.add")} footer={<SaveBar form={form} />}>
      <RestoredNotice form={form} />
      <TextField
        fields={form.fields}
        name="description"
        label={t("fault.description")}
        input={{ multiline: true }}
      />
      <ChoiceField
        fields={form.fields}
        name="severity"
        label={t("fault.severity")}
        options={severities}
      />
      <Labelled
        label={t("fault.photos")}
        hint={t("fault.upTo", { most: MAX_FAULT_PHOTOS })}
        problem={photos.problem}
      >
        <PhotoStrip
          field="photoIds"
          photoIds={photos.value}
          most={MAX_FAULT_PHOTOS}
          onChange={photos.onChange}
        />
      </Labelled>
    </Screen>
  );
}

export function FaultFormScreen({
  id,
  item,
}: {
  id: string | undefined;
  item: string | undefined;
}): ReactElement {
  const shown = useRecord("faults", id);
  const vehicle = useVehicle().value;
  const vehicleId = id === undefined ? vehicle?.id : shown?.record.vehicleId;
  if (vehicleId === undefined) return <MissingScreen />;
  if (shown && !isEditable(shown.record)) return <Redirect href={`/fault/${id}`} />;
  return <FaultForm vehicleId={vehicleId} shown={shown} item={item} />;
}
