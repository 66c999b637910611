import { THEMES } from "@driver-shifts/domain/wire/driver";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import SwitchSelector from "react-native-switch-selector";
import { Text } from "@/components/ui/text";
import { useLook } from "@/hooks/use-look";
import { choosePreferences } from "@/store/session";
import { useSettings } from "@/store/settings";

const HEIGHT = 52;
const RADIUS = 12;
const LEFT_TO_RIGHT = { dir: "ltr", style: { direction: "ltr" } } as const;

/** The selector can only slide left to right, so for Arabic and Urdu its options are reversed instead. */
export function ThemeChoice(): ReactElement {
  const { t } = useTranslation();
  const { palette, direction } = useLook();
  const theme = useSettings((settings) => settings.theme);
  const themes = direction === "rtl" ? [...THEMES].reverse() : THEMES;
  const options = themes.map((option, value) => {
    const name = t(`settings.${option}`);
    return {
      value,
      label: "",
      // The selector has no selected state to announce.
      accessibilityLabel: option === theme ? t("settings.chosen", { name }) : name,
      customIcon: (
        <Text variant="segment" ink={option === theme ? "canvas" : "ink"} centred>
          {name}
        </Text>
      ),
    };
  });
  return (
    <View role="group" aria-label={t("settings.theme")} {...LEFT_TO_RIGHT}>
      <SwitchSelector
        key={`${direction} ${theme}`}
        options={options}
        initial={themes.indexOf(theme)}
        onPress={(index) => void choosePreferences({ theme: themes[index] })}
        height={HEIGHT}
        borderRadius={RADIUS}
        backgroundColor={palette.raised}
        buttonColor={palette.ink}
        textContainerStyle={{ height: HEIGHT }}
        selectedTextContainerStyle={{
          height: HEIGHT,
          borderRadius: RADIUS,
          backgroundColor: palette.ink,
        }}
        touchableProps={{ accessibilityRole: "button" }}
      />
    </View>
  );
}
