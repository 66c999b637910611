import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Car, FileText, House, User, Wallet } from "@/components/ui/icons";
import { Text } from "@/components/ui/text";
import { classes } from "@/lib/classes";

export const TABS = [
  { name: "index", icon: House, label: "tabs.home", spoken: "tabs.home" },
  { name: "custody", icon: Wallet, label: "tabs.custody", spoken: "tabs.custody" },
  { name: "vehicle", icon: Car, label: "tabs.vehicle", spoken: "tabs.vehicle" },
  { name: "pay", icon: FileText, label: "tabs.pay", spoken: "pay.title" },
  { name: "profile", icon: User, label: "tabs.profile", spoken: "tabs.profile" },
] as const;

export function TabBar({ state, navigateToTab }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" className="flex-row border-t border-line bg-canvas">
      {TABS.map(({ name, icon, label, spoken }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        const selected = route === state.routes[state.index];
        const ink = selected ? "good" : "muted";
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={t(spoken)}
            aria-selected={selected}
            className="min-h-14 flex-1 items-center gap-0.5 pb-1 pt-2 active:opacity-70"
            onPress={() => route && navigateToTab(route.key)}
          >
            <View className={classes("rounded-full px-4 py-1", selected && "bg-good-tint")}>
              <Icon icon={icon} ink={ink} size={22} />
            </View>
            <Text variant="tab" ink={ink} centred>
              {t(label)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
