import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PhotoScreen } from "@/components/photo/photo-screen";

export default function PhotoRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PhotoScreen photoId={id} />;
}
