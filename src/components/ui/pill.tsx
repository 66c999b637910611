import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { TINT_CLASSES, type Tone } from "@/theme/tones";
import { Icon } from "./icon";
import type { LucideIcon } from "./icons";
import { Text } from "./text";

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Pill({ label, tone = "muted", icon }: PillProps): ReactElement {
  return (
    <View
      className={clsx(
        "max-w-full flex-row items-center gap-1 rounded-sm px-2 py-0.5",
        TINT_CLASSES[tone],
      )}
    >
      {icon && <Icon icon={icon} ink={tone} size={14} />}
      <Text variant="label" ink={tone}>
        {label}
      </Text>
    </View>
  );
}
