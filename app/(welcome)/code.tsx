import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { CodeScreen } from "@/components/account/code-screen";
import { useAwaitedCode } from "@/store/session";

export default function CodeRoute(): ReactElement {
  const { awaited } = useAwaitedCode();
  return awaited ? <CodeScreen {...awaited} /> : <Redirect href="/activate" />;
}
