import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { FaultScreen } from "@/components/vehicle/fault-screen";

export default function FaultRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FaultScreen id={id} />;
}
