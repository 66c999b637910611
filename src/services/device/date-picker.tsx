import { kuwaitWallClock } from "@driver-shifts/domain/calendar";
import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactElement, type ReactNode } from "react";
import { Platform, Pressable } from "react-native";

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
  // The picker runs in UTC, so that the phone's own zone cannot move a day or an hour.
  const choose = (date: Date): void =>
    onChange(mode === "date" ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));
  const [now] = useState(() => kuwaitWallClock(Date.now()));
  const shown = value === "" ? now : new Date(mode === "date" ? value : `2000-01-01T${value}:00Z`);
  const isDialog = Platform.OS === "android";

  const toggle = (): void => {
    // iOS's wheels report only a change, so what they open on counts as chosen.
    if (!isDialog && !isOpen) choose(shown);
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
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={shown}
          timeZoneName="UTC"
          locale={language}
          display={isDialog ? "default" : "spinner"}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            setOpen(!isDialog);
            choose(date);
          }}
        />
      )}
    </>
  );
}
