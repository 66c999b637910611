import { clsx } from "clsx";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Labelled, useField, type FieldProps } from "@/components/form/field";
import { Button, IconButton } from "@/components/ui/button";
import { IconTile, Spinner } from "@/components/ui/icon";
import { Camera, Trash } from "@/components/ui/icons";
import { Text } from "@/components/ui/text";
import { useCamera } from "@/hooks/use-camera";
import { CameraTrouble } from "./camera-trouble";
import { Photo } from "./photo";

/** A large tile that opens the camera, then shows the whole photo so that its digits can be checked. */
export function PhotoField<Typed extends FieldValues, Understood>(
  props: FieldProps<Typed, Understood> & { optional?: boolean },
): ReactElement {
  const { name, label, optional = false } = props;
  const { t } = useTranslation();
  const { value: photoId, onChange, problem } = useField(props);
  const camera = useCamera(name, onChange);
  const busy = camera.state === "busy";
  return (
    <Labelled label={label} hint={optional ? t("form.optional") : undefined} problem={problem}>
      {photoId ? (
        <View className="gap-2">
          <Photo photoId={photoId} label={label} whole className="h-48" />
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              icon={Camera}
              label={t("photo.retake")}
              busy={busy}
              className="flex-1"
              onPress={camera.open}
            />
            {optional && (
              <IconButton icon={Trash} label={t("photo.remove")} onPress={() => onChange("")} />
            )}
          </View>
        </View>
      ) : (
        <Pressable
          role="button"
          disabled={busy}
          className={clsx(
            "items-center justify-center gap-2 rounded-lg border-2 border-dashed bg-card p-3 active:bg-raised",
            optional ? "min-h-28" : "min-h-40",
            problem ? "border-bad" : "border-outline",
          )}
          onPress={camera.open}
        >
          {busy ? <Spinner /> : <IconTile icon={Camera} tone="good" large={!optional} />}
          <Text variant="strong" centred>
            {t(busy ? "photo.preparing" : "photo.take")}
          </Text>
        </Pressable>
      )}
      <CameraTrouble state={camera.state} />
    </Labelled>
  );
}
