import { toKwd } from "@driver-shifts/domain/money";
import type { Reading } from "@driver-shifts/domain/problems";
import { readAmount, readOdometer } from "@driver-shifts/domain/typed-numbers";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useLook } from "@/hooks/use-look";
import { TextField, type TextFieldProps } from "./text-field";

interface NumberFieldProps<Typed extends FieldValues, Understood> extends Omit<
  TextFieldProps<Typed, Understood>,
  "understand"
> {
  read: (typed: string) => Reading<number>;
  /** Words for the value as understood. */
  show?: (value: number) => string;
}

export function NumberField<Typed extends FieldValues, Understood>({
  read,
  show,
  input,
  ...field
}: NumberFieldProps<Typed, Understood>): ReactElement {
  const { format } = useLook();
  const understand = (typed: string): string => {
    const reading = read(typed);
    return reading.ok ? (show ?? format.number)(reading.value) : "";
  };
  return (
    <TextField
      {...field}
      understand={understand}
      input={{ figures: true, inputMode: "numeric", autoComplete: "off", maxLength: 24, ...input }}
    />
  );
}

export function OdometerField<Typed extends FieldValues, Understood>({
  input,
  ...field
}: Omit<NumberFieldProps<Typed, Understood>, "read">): ReactElement {
  const { t } = useTranslation();
  return <NumberField {...field} read={readOdometer} input={{ unit: t("unit.km"), ...input }} />;
}

export function AmountField<Typed extends FieldValues, Understood>(
  field: Omit<NumberFieldProps<Typed, Understood>, "read" | "show" | "input">,
): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  return (
    <NumberField
      {...field}
      read={readAmount}
      show={(fils) => format.money(toKwd(fils))}
      input={{ unit: t("unit.kwd"), inputMode: "decimal" }}
    />
  );
}
