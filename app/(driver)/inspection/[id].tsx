import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { InspectionScreen } from "@/components/vehicle/inspection-screen";

export default function InspectionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <InspectionScreen id={id} />;
}
