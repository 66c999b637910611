import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Frame } from "@/components/ui/screen";
import { Photo } from "./photo";

export function PhotoScreen({ photoId }: { photoId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Frame title={t("photo.title")}>
      <Photo photoId={photoId} label={t("photo.title")} whole className="flex-1 bg-canvas" />
    </Frame>
  );
}
