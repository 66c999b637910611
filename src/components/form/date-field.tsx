import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { CalendarDays, Clock } from "@/components/ui/icons";
import { inputBox } from "@/components/ui/input";
import { Text } from "@/components/ui/text";
import { useLook } from "@/hooks/use-look";
import { DatePicker } from "@/services/device/date-picker";
import { Labelled, useField, type FieldProps } from "./field";

export function DateField<Typed extends FieldValues, Understood>(
  props: FieldProps<Typed, Understood> & { mode: "date" | "time" },
): ReactElement {
  const { label, mode } = props;
  const { t } = useTranslation();
  const { format, language } = useLook();
  const { value, onChange, problem } = useField(props);
  const isDate = mode === "date";
  const show = isDate ? format.date : format.timeOfDay;
  return (
    <Labelled label={label} problem={problem}>
      <DatePicker mode={mode} label={label} language={language} value={value} onChange={onChange}>
        <View className={inputBox({ invalid: problem !== undefined })}>
          <Icon icon={isDate ? CalendarDays : Clock} ink="muted" />
          <Text ink={value ? "ink" : "muted"}>
            {value ? show(value) : t(isDate ? "form.chooseDate" : "form.chooseTime")}
          </Text>
        </View>
      </DatePicker>
    </Labelled>
  );
}
