import type { PropsWithChildren, ReactElement } from "react";
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerReturn,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Wrap } from "@/components/ui/card";
import { Check } from "@/components/ui/icons";
import { Remark } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { problemText } from "@/i18n/problem-text";

export interface FieldProps<Typed extends FieldValues, Understood> {
  fields: UseFormReturn<Typed, unknown, Understood>;
  name: FieldPath<Typed>;
  label: string;
  hint?: string;
}

export function useField<Typed extends FieldValues, Understood, Name extends FieldPath<Typed>>({
  fields,
  name,
}: {
  fields: UseFormReturn<Typed, unknown, Understood>;
  name: Name;
}): UseControllerReturn<Typed, Name>["field"] & { problem: string | undefined } {
  const { field, fieldState, formState } = useController({ control: fields.control, name });
  // Passing over an empty field is no mistake until the form is submitted.
  const isQuiet = field.value === "" && !formState.isSubmitted;
  return { ...field, problem: isQuiet ? undefined : fieldState.error?.message };
}

interface LabelledProps extends PropsWithChildren {
  label: string;
  hint?: string;
  problem?: string;
  /** The value as the app read it. Given, even empty, its line is kept free so that the form does not jump. */
  understood?: string;
}

export function Labelled({
  label,
  hint,
  problem,
  understood,
  children,
}: LabelledProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Wrap className="justify-between gap-y-0">
        <Text variant="strong">{label}</Text>
        {hint !== undefined && (
          <Text variant="small" ink="muted">
            {hint}
          </Text>
        )}
      </Wrap>
      {children}
      {problem !== undefined ? (
        <Remark tone="bad" text={problemText(t, problem)} />
      ) : understood ? (
        <Remark tone="good" icon={Check} text={understood} />
      ) : (
        understood === "" && (
          <Text variant="small" aria-hidden>
            {" "}
          </Text>
        )
      )}
    </View>
  );
}
