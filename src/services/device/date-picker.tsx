import { kuwaitWallClock } from "@driver-shifts/domain/calendar";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, Platform, Pressable } from "react-native";

export interface DatePickerProps {
  mode: "date" | "time";
  label: string;
  language: string;
  /** YYYY-MM-DD or HH:MM, and empty until chosen. */
  value: string;
  onChange: (value: string) => void;
  /** What the closed field looks like. */
  children: ReactNode;
}

export function DatePicker({
  mode,
  label,
  language,
  value,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const [now] = useState(() => kuwaitWallClock(Date.now()));
  const choose = (date: Date): void =>
    onChange(mode === "date" ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));
  const picker = {
    mode,
    value: value === "" ? now : new Date(mode === "date" ? value : `2000-01-01T${value}:00Z`),
    // In UTC, so that the phone's own zone cannot move a day or an hour.
    timeZoneName: "UTC",
    onValueChange: (_: unknown, date: Date) => choose(date),
  };

  const toggle = (): void => {
    // As a component, Android's dialog would go back to its first value at every render.
    if (Platform.OS === "android") return DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    // iOS's wheels report only a change, so what they open on counts as chosen.
    if (!isOpen) choose(picker.value);
    Keyboard.dismiss();
    setOpen(!isOpen);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value}
        className="active:opacity-70"
        onPress={toggle}
      >
        {children}
      </Pressable>
      {isOpen && <DateTimePicker {...picker} locale={language} display="spinner" />}
    </>
  );
}
