import { Image } from "expo-image";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon, Spinner } from "@/components/ui/icon";
import { ImageOff } from "@/components/ui/icons";
import { Text } from "@/components/ui/text";
import { usePhotoUri } from "@/hooks/use-photo";
import { classes } from "@/lib/classes";

interface PhotoProps {
  photoId: string;
  label: string;
  className: string;
  /** Shows all of the photo, uncropped. */
  whole?: boolean;
}

export function Photo({ photoId, label, className, whole = false }: PhotoProps): ReactElement {
  const { t } = useTranslation();
  const { value: uri, problem } = usePhotoUri(photoId);
  return (
    <View
      className={classes(
        "items-center justify-center gap-1 overflow-hidden rounded-md bg-raised",
        className,
      )}
    >
      {uri !== undefined ? (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          contentFit={whole ? "contain" : "cover"}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : problem === undefined ? (
        <Spinner />
      ) : (
        <>
          <Icon icon={ImageOff} ink="muted" />
          {whole && <Text ink="muted">{t("photo.unavailable")}</Text>}
        </>
      )}
    </View>
  );
}

/** A photo that opens full size. */
export function PhotoLink({
  photoId,
  label,
  className = "size-20",
}: Omit<PhotoProps, "whole" | "className"> & { className?: string }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="rounded-md active:opacity-70"
      onPress={() => router.push(`/photo/${photoId}`)}
    >
      <Photo photoId={photoId} label={label} className={className} />
    </Pressable>
  );
}
