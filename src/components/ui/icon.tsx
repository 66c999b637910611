import { clsx } from "clsx";
import { memo, type ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useLook } from "@/hooks/use-look";
import { TINT_CLASSES, type Ink, type Tone } from "@/theme/tones";
import { ArrowLeft, ChevronRight, LogOut, type LucideIcon } from "./icons";

const MIRRORED = { transform: [{ scaleX: -1 }] };

interface IconProps {
  icon: LucideIcon;
  ink?: Ink;
  size?: number;
  filled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  ink = "ink",
  size = 20,
  filled = false,
}: IconProps): ReactElement {
  const { palette, direction } = useLook();
  const pointsAlongText = Glyph === ArrowLeft || Glyph === ChevronRight || Glyph === LogOut;
  return (
    <View aria-hidden style={direction === "rtl" && pointsAlongText ? MIRRORED : undefined}>
      <Glyph color={palette[ink]} fill={filled ? palette[ink] : "none"} size={size} />
    </View>
  );
});

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = "muted",
  large = false,
}: IconTileProps): ReactElement {
  return (
    <View
      className={clsx(
        "items-center justify-center",
        large ? "size-14 rounded-lg" : "size-10 rounded-md",
        TINT_CLASSES[tone],
      )}
    >
      <Icon icon={icon} ink={tone} size={large ? 28 : 20} />
    </View>
  );
});

export function Spinner({ ink = "muted" }: { ink?: Ink }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("screen.loading")} color={useLook().palette[ink]} />;
}
