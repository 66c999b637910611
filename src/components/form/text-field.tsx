import type { ReactElement } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { Input, type InputProps } from "@/components/ui/input";
import { Labelled, useField, type FieldProps } from "./field";

export interface TextFieldProps<Typed extends FieldValues, Understood> extends FieldProps<
  Typed,
  Understood
> {
  /** The field that the keyboard's Next key moves to. */
  next?: FieldPath<Typed>;
  input?: InputProps;
  understand?: (typed: string) => string;
}

export function TextField<Typed extends FieldValues, Understood>(
  props: TextFieldProps<Typed, Understood>,
): ReactElement {
  const { fields, label, hint, next, input, understand } = props;
  const { ref, value, onChange, onBlur, problem } = useField(props);
  return (
    <Labelled label={label} hint={hint} problem={problem} understood={understand?.(value)}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        invalid={problem !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
        enterKeyHint={next ? "next" : input?.multiline ? "enter" : "done"}
        submitBehavior={next ? "submit" : undefined}
        onSubmitEditing={next && (() => fields.setFocus(next))}
        {...input}
      />
    </Labelled>
  );
}
