import type { Language } from "@driver-shifts/domain/wire/driver";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import type { LucideIcon } from "./icons";
import { Text } from "./text";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  language?: Language;
  /** Shown in red when chosen. */
  alarming?: boolean;
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: string | null;
  onChange: (value: Value) => void;
}

export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = !chosen ? "ink" : option.alarming ? "bad" : "canvas";
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            className={clsx(
              "min-h-12 min-w-20 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-md border px-2.5 py-1 active:opacity-70",
              !chosen
                ? "border-line bg-card"
                : option.alarming
                  ? "border-bad bg-bad-tint"
                  : "border-ink bg-ink",
            )}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon icon={option.icon} ink={ink} size={18} />}
            <Text variant="label" ink={ink} language={option.language} centred>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
