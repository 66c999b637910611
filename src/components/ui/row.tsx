import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, View } from "react-native";
import type { Tone } from "@/theme/tones";
import { Card, Wrap } from "./card";
import { Icon, IconTile } from "./icon";
import { ChevronRight, type LucideIcon } from "./icons";
import { Text } from "./text";

interface RowBodyProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  amount?: string;
  detail?: string;
}

/** An icon tile, a title, an amount and a line of detail. Children are pills. */
export function RowBody({
  icon,
  tone,
  title,
  amount,
  detail,
  children,
}: RowBodyProps): ReactElement {
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Wrap className="justify-between gap-y-0">
          <Text variant="strong">{title}</Text>
          {amount !== undefined && <Text variant="strong">{amount}</Text>}
        </Wrap>
        {Boolean(detail) && (
          <Text variant="small" ink="muted">
            {detail}
          </Text>
        )}
        {Boolean(children) && <Wrap className="gap-x-1.5 pt-1">{children}</Wrap>}
      </View>
    </View>
  );
}

export function Row({ onPress, ...body }: RowBodyProps & { onPress?: () => void }): ReactElement {
  const card = (
    <Card className="flex-row items-center gap-1 p-3">
      <RowBody {...body} />
      {onPress && <Icon icon={ChevronRight} ink="muted" size={18} />}
    </Card>
  );
  return onPress ? (
    <Pressable role="button" className="rounded-lg active:opacity-70" onPress={() => onPress()}>
      {card}
    </Pressable>
  ) : (
    card
  );
}
