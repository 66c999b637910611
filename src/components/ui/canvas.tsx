import { clsx } from "clsx";
import { vars } from "nativewind";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { useLook } from "@/hooks/use-look";
import { PALETTES, type Palette } from "@/theme/palettes";

function variablesOf(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([role, colour]) => [`--${role}`, colour])),
  );
}

const VARIABLES = { light: variablesOf(PALETTES.light), dark: variablesOf(PALETTES.dark) };

/** The root of a window. It gives all inside it their colours and their direction. */
export function Canvas({
  className,
  children,
}: PropsWithChildren<{ className?: string }>): ReactElement {
  const { mode, direction } = useLook();
  // Phones read the style, and browsers the attribute.
  const inBrowser = { dir: direction };
  return (
    <View {...inBrowser} className="flex-1" style={[VARIABLES[mode], { direction }]}>
      <View className={clsx("flex-1", className)}>{children}</View>
    </View>
  );
}
