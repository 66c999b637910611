import { clsx } from "clsx";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Car, FileText, House, User, Wallet } from "@/components/ui/icons";
import { Text } from "@/components/ui/text";

export const TABS = [
  { name: "index", icon: House, label: "tabs.home", spoken: "tabs.home" },
  { name: "custody", icon: Wallet, label: "tabs.custody", spoken: "tabs.custody" },
  { name: "vehicle", icon: Car, label: "tabs.vehicle", spoken: "tabs.vehicle" },
  { name: "pay", icon: FileText, label: "tabs.pay", spoken: "pay.title" },
  { name: "profile", icon: User, label: "tabs.profile", spoken: "tabs.profile" },
] as const;

type TabProps = (typeof TABS)[number] & {
  selected: boolean;
  onOpen: (name: string) => void;
};

const Tab = memo(function Tab({
  icon,
  label,
  spoken,
  name,
  selected,
  onOpen,
}: TabProps): ReactElement {
  const { t } = useTranslation();
  const ink = selected ? "good" : "muted";
  return (
    <Pressable
      role="tab"
      aria-label={t(spoken)}
      aria-selected={selected}
      className="min-h-14 flex-1 items-center gap-0.5 pb-1 pt-2 active:opacity-70"
      onPress={() => onOpen(name)}
    >
      <View className={clsx("rounded-full px-4 py-1", selected ? "bg-good-tint" : "bg-canvas")}>
        <Icon icon={icon} ink={ink} size={22} />
      </View>
      <Text variant="tab" ink={ink} centred>
        {t(label)}
      </Text>
    </Pressable>
  );
});

export function TabBar({
  showing,
  onOpen,
}: Pick<TabProps, "onOpen"> & { showing: string | undefined }): ReactElement {
  return (
    <View role="tablist" className="flex-row border-t border-line bg-canvas">
      {TABS.map((tab) => (
        <Tab key={tab.name} {...tab} selected={tab.name === showing} onOpen={onOpen} />
      ))}
    </View>
  );
}
