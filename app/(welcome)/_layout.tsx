import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { ScreenStack } from "@/components/navigation/screen-stack";
import { useSession } from "@/store/session";

export default function WelcomeLayout(): ReactElement {
  return useSession().workspace ? <Redirect href="/" /> : <ScreenStack />;
}
