import type { ReactElement } from "react";
import { View } from "react-native";
import type { DatePickerProps } from "./date-picker";

/** The browser's own picker, lying unseen over the field, which shows the value in the app's language. */
export function DatePicker({
  mode,
  label,
  value,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  return (
    <View className="rounded-md focus-within:outline">
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        className="absolute inset-0 h-full w-full cursor-pointer opacity-0"
        onChange={({ target }) => onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
      />
    </View>
  );
}
