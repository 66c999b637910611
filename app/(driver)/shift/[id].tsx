import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SummaryScreen } from "@/components/shift/summary-screen";

export default function SummaryRoute(): ReactElement {
  const { id, ended } = useLocalSearchParams<{ id: string; ended?: string }>();
  return <SummaryScreen id={id} justEnded={ended !== undefined} />;
}
