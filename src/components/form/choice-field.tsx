import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { Choice, type Option } from "@/components/ui/choice";
import { Labelled, useField, type FieldProps } from "./field";

export function ChoiceField<Typed extends FieldValues, Understood>(
  props: FieldProps<Typed, Understood> & { options: readonly Option<string>[] },
): ReactElement {
  const { value, onChange, problem } = useField(props);
  return (
    <Labelled label={props.label} problem={problem}>
      <Choice label={props.label} options={props.options} value={value} onChange={onChange} />
    </Labelled>
  );
}
