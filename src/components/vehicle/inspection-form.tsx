import { CHECKLISTS, type InspectionCode } from "@driver-shifts/domain/checklists";
import { inspectionForm } from "@driver-shifts/domain/forms";
import type { Inspection } from "@driver-shifts/domain/wire/inspection";
import type { Vehicle } from "@driver-shifts/domain/wire/vehicle";
import { router } from "expo-router";
import { useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { ChoiceField } from "@/components/form/choice-field";
import { useField } from "@/components/form/field";
import { RestoredNotice, SaveBar } from "@/components/form/save-bar";
import { MissingScreen } from "@/components/navigation/dead-ends";
import { PhotoStrip } from "@/components/photo/photo-strip";
import { Rule } from "@/components/ui/card";
import { Check, X } from "@/components/ui/icons";
import { Screen } from "@/components/ui/screen";
import { useDraftForm, type DraftForm } from "@/hooks/use-draft-form";
import { useRecord } from "@/hooks/use-records";
import { useWorkingDay } from "@/hooks/use-working-day";
import { recordChange } from "@/services/outbox/changes";
import { vehicleText } from "./vehicle-words";

const ITEMS_IN_VIEW = 4;

type Fields = DraftForm<z.input<typeof inspectionForm>, z.output<typeof inspectionForm>>["fields"];

function ChecklistItem({
  fields,
  index,
  code,
}: {
  fields: Fields;
  index: number;
  code: InspectionCode;
}): ReactElement {
  const { t } = useTranslation();
  const photo = useField({ fields, name: `items.${index}.photoId` });
  const answers = [
    { value: "pass", label: t("inspection.pass"), icon: Check },
    { value: "fail", label: t("inspection.fail"), icon: X, alarming: true },
  ];
  return (
    <>
      <ChoiceField
        fields={fields}
        name={`items.${index}.ok`}
        label={t(`check.${code}`)}
        options={answers}
      />
      <PhotoStrip
        quiet
        field={photo.name}
        photoIds={photo.value ? [photo.value] : []}
        most={1}
        onChange={([photoId = ""]) => photo.onChange(photoId)}
      />
      <Rule />
    </>
  );
}

interface InspectionFormProps {
  vehicle: Vehicle;
  shiftId: string | null;
  /** An inspection that the server refused, to be corrected. */
  refused: Inspection | undefined;
}

function InspectionForm({ vehicle, shiftId, refused }: InspectionFormProps): ReactElement {
  const { t } = useTranslation();
  const items =
    refused?.items.map(({ code, ok, photoId }) => ({
      code,
      ok: ok ? "pass" : "fail",
      photoId: photoId ?? "",
    })) ?? CHECKLISTS[vehicle.type].map((code) => ({ code, ok: "", photoId: "" }));
  const form = useDraftForm({
    name: "inspection",
    basis: refused?.id ?? `${vehicle.id} as ${vehicle.type}`,
    schema: inspectionForm,
    initial: { items },
    toChange: (values, id) =>
      recordChange("inspection", "create", {
        id,
        vehicleId: vehicle.id,
        shiftId,
        createdAt: new Date().toISOString(),
        ...refused,
        ...values,
      }),
    onSaved: (id) => router.replace(`/inspection/${id}`),
  });
  const drawn = useDeferredValue(items.length, ITEMS_IN_VIEW);
  return (
    <Screen
      title={t("inspection.add")}
      subtitle={vehicleText(t, vehicle)}
      footer={<SaveBar form={form} />}
    >
      <RestoredNotice form={form} />
      {items.slice(0, drawn).map(({ code }, index) => (
        <ChecklistItem key={code} fields={form.fields} index={index} code={code} />
      ))}
    </Screen>
  );
}

export function InspectionFormScreen({ id }: { id: string | undefined }): ReactElement {
  const day = useWorkingDay().value;
  const refused = useRecord("inspections", id);
  if (!day?.vehicle || refused?.onServer) return <MissingScreen />;
  const { vehicle, state } = day;
  // After a change of vehicle, the active shift stays with the old one.
  const shiftId =
    state.name === "active" && state.shift.vehicleId === vehicle.id ? state.shift.id : null;
  return (
    <InspectionForm
      key={vehicle.id}
      vehicle={vehicle}
      shiftId={shiftId}
      refused={refused?.record}
    />
  );
}
