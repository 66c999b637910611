import { correctionForm } from "@driver-shifts/domain/forms";
import { canCorrectStart } from "@driver-shifts/domain/odometer";
import { correctStart } from "@driver-shifts/domain/shift-steps";
import type { Shift } from "@driver-shifts/domain/wire/shift";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SaveBar } from "@/components/form/save-bar";
import { LeaveForHome } from "@/components/navigation/dead-ends";
import { Button } from "@/components/ui/button";
import { Pencil } from "@/components/ui/icons";
import { goBack, Screen } from "@/components/ui/screen";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useRecord } from "@/hooks/use-records";
import { useWorkspace } from "@/hooks/use-workspace";
import { recordChange } from "@/services/outbox/changes";
import type { Shown } from "@/services/reads/overlay";
import { confirmDistance, confirmStart } from "./confirm-readings";
import { EndFields, StartFields } from "./shift-fields";

export function CorrectStartButton({ shift }: { shift: Shift }): ReactElement | null {
  const { t } = useTranslation();
  if (!canCorrectStart(shift)) return null;
  return (
    <Button
      variant="secondary"
      icon={Pencil}
      label={t("shift.correctStart")}
      onPress={() => router.push(`/shift/correct?id=${shift.id}`)}
    />
  );
}

function CorrectionForm({
  record: shift,
  onServer,
  wasRefused,
}: Shown<Shift> & { wasRefused: boolean }): ReactElement {
  const { t } = useTranslation();
  const form = useDraftForm({
    name: "correction",
    basis: `${shift.id} from ${shift.startOdometerKm}`,
    schema: correctionForm(shift),
    initial: {
      startOdometerKm: String(shift.startOdometerKm),
      startCashKwd: shift.startCashKwd,
      startPhotoId: shift.startPhotoId,
      orderCount: String(shift.orderCount ?? ""),
      endCashKwd: shift.endCashKwd ?? "",
      endOdometerKm: String(shift.endOdometerKm ?? ""),
      slipPhotoId: shift.slipPhotoId ?? "",
    },
    toChange: async ({ startOdometerKm: startKm, ...rest }) => {
      const confirmed =
        (await confirmStart(t, shift.startFloorKm, startKm)) &&
        (await confirmDistance(t, startKm, rest.endOdometerKm ?? startKm));
      return confirmed
        ? recordChange("shift", "update", correctStart({ ...shift, ...rest }, startKm), onServer)
        : null;
    },
    onSaved: goBack,
  });
  return (
    <Screen title={t("shift.correctTitle")} footer={<SaveBar form={form} />}>
      <FormProvider {...form.fields}>
        <StartFields
          floorKm={shift.startFloorKm}
          autoFocus={!wasRefused}
          odometerOnly={!wasRefused || onServer !== undefined}
        />
        {shift.endAt !== null && (
          <EndFields
            startOdometerKm={shift.startOdometerKm}
            startCashKwd={shift.startCashKwd}
            autoFocus={false}
          />
        )}
      </FormProvider>
    </Screen>
  );
}

/** Mends a mistyped start reading, or a shift that the server refused. Its times and places stay as they were. */
export function CorrectScreen({ id }: { id: string | undefined }): ReactElement {
  const { outbox } = useWorkspace();
  const shown = useRecord("shifts", id);
  const [wasRefused] = useState(() =>
    outbox.entries.some(({ entityId, state }) => entityId === id && state === "refused"),
  );
  return shown && (wasRefused || canCorrectStart(shown.record)) ? (
    <CorrectionForm {...shown} wasRefused={wasRefused} />
  ) : (
    <LeaveForHome />
  );
}
