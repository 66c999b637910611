import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EndScreen } from "@/components/shift/end-screen";

export default function EndRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <EndScreen id={id} />;
}
