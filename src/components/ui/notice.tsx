import { clsx } from "clsx";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { TINT_CLASSES, type Tone } from "@/theme/tones";
import { Icon } from "./icon";
import { CircleAlert, CircleCheck, Info, TriangleAlert, type LucideIcon } from "./icons";
import { Text } from "./text";

const ICONS: Record<Tone, LucideIcon> = {
  muted: Info,
  info: Info,
  good: CircleCheck,
  warn: TriangleAlert,
  bad: CircleAlert,
};

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon?: LucideIcon;
  title: string;
  message?: string;
}

export function Notice({
  tone,
  icon = ICONS[tone],
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  return (
    <View
      role={tone === "bad" || tone === "warn" ? "alert" : undefined}
      className={clsx("gap-2 rounded-md p-3", TINT_CLASSES[tone])}
    >
      <View className="flex-row items-center gap-2.5">
        <Icon icon={icon} ink={tone} />
        <View className="flex-1">
          <Text variant="label" ink={tone}>
            {title}
          </Text>
          {Boolean(message) && <Text variant="small">{message}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

/** The size of the main button, whose place it takes. */
export function Confirmation({ text }: { text: string }): ReactElement {
  return (
    <View
      role="status"
      className="min-h-14 flex-row items-center justify-center gap-2 rounded-md bg-good-tint px-3 py-1.5"
    >
      <Icon icon={CircleCheck} ink="good" />
      <Text variant="strong" ink="good" centred>
        {text}
      </Text>
    </View>
  );
}

/** One quiet line with its icon. */
export function Remark({
  tone = "muted",
  icon = ICONS[tone],
  text,
  inFooter = false,
}: {
  tone?: Tone;
  icon?: LucideIcon;
  text: string;
  /** Large text there would leave no room for the form above the keyboard. */
  inFooter?: boolean;
}): ReactElement {
  return (
    <View
      role={tone === "bad" ? "alert" : undefined}
      className="max-w-full flex-row items-center gap-1.5"
    >
      <Icon icon={icon} ink={tone} size={16} />
      <Text variant={inFooter ? "caption" : "small"} ink={tone}>
        {text}
      </Text>
    </View>
  );
}
