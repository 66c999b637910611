import { DatePicker } from "@/services/device/date-picker";

export function pickerOf(mode, value: string, onChange: (value: string) => void) {
  return (
    <DatePicker mode={mode} label="When" language="en" value={value} onChange={onChange}>
      {null}
    </DatePicker>
  );
}
