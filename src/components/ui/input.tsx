import { useState, type ComponentProps, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { useLook } from "@/hooks/use-look";
import { classes } from "@/lib/classes";
import { fontFamily } from "@/theme/typefaces";
import { Text } from "./text";

export function inputBox({ invalid = false, focused = false }): string {
  return classes(
    "min-h-14 flex-row items-center gap-2 rounded-md border-2 bg-card px-3",
    invalid ? "border-bad" : focused ? "border-accent" : "border-outline",
  );
}

export interface InputProps extends Omit<ComponentProps<typeof TextInput>, "style"> {
  invalid?: boolean;
  unit?: string;
  /** Digits and codes: large, and left to right in every language. */
  figures?: boolean;
}

export function Input({
  invalid,
  unit,
  figures = false,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const { language, direction, palette, mode } = useLook();
  const [focused, setFocused] = useState(false);
  return (
    <View className={inputBox({ invalid, focused })}>
      <TextInput
        className={classes(
          "min-h-12 min-w-0 flex-1 text-ink web:outline-none",
          figures ? "py-0 text-xl" : "py-2 text-base",
          props.multiline && "min-h-24",
        )}
        style={{
          fontFamily: fontFamily(language, figures ? "bold" : "regular"),
          writingDirection: figures ? "ltr" : undefined,
          // An input knows no start or end.
          textAlign: direction === "rtl" ? "right" : "left",
          textAlignVertical: props.multiline ? "top" : "center",
        }}
        keyboardAppearance={mode}
        cursorColor={palette.accent}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {unit !== undefined && (
        <Text variant="segment" ink="muted" className="shrink-0">
          {unit}
        </Text>
      )}
    </View>
  );
}
