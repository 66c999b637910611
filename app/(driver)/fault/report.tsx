import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { FaultFormScreen } from "@/components/vehicle/fault-form";

export default function FaultFormRoute(): ReactElement {
  const { id, item } = useLocalSearchParams<{ id?: string; item?: string }>();
  return <FaultFormScreen id={id} item={item} />;
}
