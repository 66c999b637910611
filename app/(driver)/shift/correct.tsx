import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CorrectScreen } from "@/components/shift/correct-screen";

export default function CorrectRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <CorrectScreen id={id} />;
}
