import { Tabs } from "expo-router/js-tabs";
import { startTransition, useEffect, useState, type ReactElement } from "react";
import { CrashScreen } from "@/components/navigation/dead-ends";
import { TabBar, TABS } from "@/components/navigation/tab-bar";

const SETTLED_AFTER_MS = 400;

export default function TabsLayout(): ReactElement {
  // The other tabs are built once the first is showing, in work that a tap can interrupt.
  const [lazy, setLazy] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setLazy(false)), SETTLED_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy }}
      tabBar={(props) => <TabBar {...props} />}
      unstable_screenErrorBoundary={CrashScreen}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
