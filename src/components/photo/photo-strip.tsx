import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import { Wrap } from "@/components/ui/card";
import { Camera, Trash } from "@/components/ui/icons";
import { useCamera } from "@/hooks/use-camera";
import { CameraTrouble } from "./camera-trouble";
import { Photo } from "./photo";

interface PhotoStripProps {
  field: string;
  photoIds: readonly string[];
  most: number;
  /** For where it repeats down a list. */
  quiet?: boolean;
  onChange: (photoIds: string[]) => void;
}

/** Optional photos, small, each with a way to remove it. */
export function PhotoStrip({
  field,
  photoIds,
  most,
  quiet = false,
  onChange,
}: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const camera = useCamera(field, (photoId) => onChange([...photoIds, photoId]));
  return (
    <View className="gap-2">
      {photoIds.length > 0 && (
        <Wrap className="gap-x-2 gap-y-2">
          {photoIds.map((photoId) => (
            <View key={photoId}>
              <Photo photoId={photoId} label={t("photo.title")} className="size-32" />
              <IconButton
                icon={Trash}
                label={t("photo.remove")}
                className="absolute bottom-1 end-1"
                onPress={() => onChange(photoIds.filter((other) => other !== photoId))}
              />
            </View>
          ))}
        </Wrap>
      )}
      {photoIds.length < most && (
        <Button
          variant={quiet ? "quiet" : "secondary"}
          className={quiet ? "-my-2" : undefined}
          icon={Camera}
          label={t("photo.add")}
          busy={camera.state === "busy"}
          onPress={camera.open}
        />
      )}
      <CameraTrouble state={camera.state} />
    </View>
  );
}
