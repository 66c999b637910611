import type { ReactElement } from "react";
import { CrashScreen } from "@/components/navigation/dead-ends";
import { TABS } from "@/components/navigation/tab-bar";
import { Tabs } from "@/components/navigation/tab-navigator";

export default function TabsLayout(): ReactElement {
  return (
    <Tabs unstable_screenErrorBoundary={CrashScreen}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
