import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { InspectionFormScreen } from "@/components/vehicle/inspection-form";

export default function InspectionFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <InspectionFormScreen id={id} />;
}
