import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Card } from "./card";
import { Text } from "./text";

interface ToggleProps {
  label: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the platform's own is too small for a gloved thumb. */
export function Toggle({ label, detail, value, onChange }: ToggleProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      className="rounded-lg active:opacity-70"
      onPress={() => onChange(!value)}
    >
      <Card className="flex-row items-center">
        <View className="flex-1">
          <Text variant="strong">{label}</Text>
          <Text variant="small" ink="muted">
            {detail}
          </Text>
        </View>
        <View
          className={clsx(
            "w-12 rounded-full p-1",
            value ? "items-end bg-accent" : "items-start bg-outline",
          )}
        >
          <View className="size-5 rounded-full bg-canvas" />
        </View>
      </Card>
    </Pressable>
  );
}
