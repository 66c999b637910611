import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { CrashScreen } from "@/components/navigation/dead-ends";
import { TabBar, TABS } from "@/components/navigation/tab-bar";

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      unstable_screenErrorBoundary={CrashScreen}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
