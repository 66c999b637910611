import type { EndTyped, StartTyped } from "@driver-shifts/domain/forms";
import { readOrderCount } from "@driver-shifts/domain/typed-numbers";
import { memo, type ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AmountField, NumberField, OdometerField } from "@/components/form/number-fields";
import { PhotoField } from "@/components/photo/photo-field";

interface StartFieldsProps {
  floorKm: number;
  autoFocus: boolean;
  odometerOnly?: boolean;
}

/** The last reading is a hint, never a prefilled answer. */
export const StartFields = memo(function StartFields({
  floorKm,
  autoFocus,
  odometerOnly = false,
}: StartFieldsProps): ReactElement {
  const { t } = useTranslation();
  const fields = useFormContext<StartTyped>();
  return (
    <>
      <OdometerField
        fields={fields}
        name="startOdometerKm"
        next={odometerOnly ? undefined : "startCashKwd"}
        label={t("shift.odometer")}
        hint={t("shift.lastReading", { km: floorKm })}
        show={(km) => (km < floorKm ? "" : t("unit.distance", { km }))}
        input={{ autoFocus }}
      />
      {!odometerOnly && (
        <>
          <AmountField fields={fields} name="startCashKwd" label={t("shift.cash")} />
          <PhotoField fields={fields} name="startPhotoId" label={t("shift.odometerPhoto")} />
        </>
      )}
    </>
  );
});

interface EndFieldsProps {
  startOdometerKm: number;
  startCashKwd: string;
  autoFocus: boolean;
}

export const EndFields = memo(function EndFields({
  startOdometerKm,
  startCashKwd,
  autoFocus,
}: EndFieldsProps): ReactElement {
  const { t } = useTranslation();
  const fields = useFormContext<EndTyped>();
  return (
    <>
      <NumberField
        fields={fields}
        name="orderCount"
        next="endCashKwd"
        label={t("shift.orders")}
        read={readOrderCount}
        input={{ autoFocus }}
      />
      <AmountField
        fields={fields}
        name="endCashKwd"
        next="endOdometerKm"
        label={t("shift.closingCash")}
        hint={t("shift.openedWith", { amount: startCashKwd })}
      />
      <OdometerField
        fields={fields}
        name="endOdometerKm"
        label={t("shift.closingOdometer")}
        hint={t("shift.startedAt", { km: startOdometerKm })}
        show={(km) =>
          km < startOdometerKm ? "" : t("shift.driven", { km, driven: km - startOdometerKm })
        }
      />
      <PhotoField fields={fields} name="slipPhotoId" label={t("shift.slipPhoto")} />
    </>
  );
});
