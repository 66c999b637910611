import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { classes } from "@/lib/classes";
import { Text } from "./text";

type BoxProps = PropsWithChildren<{ className?: string }>;

export function Card({
  hero = false,
  className,
  children,
}: BoxProps & { hero?: boolean }): ReactElement {
  return (
    <View
      className={classes(
        "gap-3 border border-line bg-card",
        hero ? "rounded-xl p-5" : "rounded-lg p-4",
        className,
      )}
    >
      {children}
    </View>
  );
}

/** Side by side while they fit, and on further lines when text is large. */
export function Wrap({ className, children }: BoxProps): ReactElement {
  return (
    <View
      className={classes("max-w-full flex-row flex-wrap items-center gap-x-3 gap-y-1", className)}
    >
      {children}
    </View>
  );
}

export function Rule(): ReactElement {
  return <View className="border-t border-line" />;
}

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <Wrap className="justify-between">
        <Text variant="subheading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Wrap>
      {children}
    </View>
  );
}
