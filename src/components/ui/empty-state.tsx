import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { problemText } from "@/i18n/problem-text";
import { Button } from "./button";
import { IconTile, Spinner } from "./icon";
import { CloudOff, type LucideIcon } from "./icons";
import { Text } from "./text";

interface EmptyProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function Empty({ icon, title, message, children }: EmptyProps): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <IconTile icon={icon} large />
      <Text variant="subheading" centred>
        {title}
      </Text>
      <Text ink="muted" centred>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** Stands in for a read that this phone has never had. */
export function NotLoaded({
  problem,
  onRetry,
}: {
  problem: string | undefined;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return problem === undefined ? (
    <View className="py-16">
      <Spinner />
    </View>
  ) : (
    <Empty icon={CloudOff} title={t("screen.notLoaded")} message={problemText(t, problem)}>
      <Button variant="secondary" label={t("action.retry")} onPress={onRetry} />
    </Empty>
  );
}
