import { directionOf } from "@driver-shifts/domain/locale-format";
import type { Language } from "@driver-shifts/domain/wire/driver";
import { clsx } from "clsx";
import { memo, type ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useLook } from "@/hooks/use-look";
import { INK_CLASSES, type Ink } from "@/theme/tones";
import { fontFamily, TYPEFACES, type Weight } from "@/theme/typefaces";

const VARIANTS = {
  figure: ["text-[44px]", "bold"],
  title: ["text-2xl", "bold"],
  heading: ["text-xl", "bold"],
  subheading: ["text-lg", "bold"],
  strong: ["text-base", "bold"],
  body: ["text-base", "regular"],
  label: ["text-sm", "bold"],
  small: ["text-sm", "regular"],
  bar: ["text-[22px]", "bold"],
  caption: ["text-[14px]", "regular"],
  segment: ["text-[15px]", "bold"],
  tab: ["text-[12px]", "bold"],
} satisfies Record<string, [string, Weight]>;

/** These are large already, or sit in bars that must leave room for the content. */
const BARELY_SCALED = new Set(["figure", "bar", "caption", "segment", "tab"]);

/** Nastaliq's space is too narrow to part numbers or Latin words, so beside those it is doubled. */
const SPACE_BY_LATIN = / (?=[\w\u2066\u2068])|(?<=[\w\u2069]) /g;

interface TextProps extends Omit<NativeTextProps, "style"> {
  variant?: keyof typeof VARIANTS;
  ink?: Ink;
  /** For text that is not in the app's language. */
  language?: Language;
  centred?: boolean;
  className?: string;
}

export const Text = memo(function Text({
  variant = "body",
  ink = "ink",
  language,
  centred = false,
  className,
  children,
  ...props
}: TextProps): ReactElement {
  const look = useLook();
  const script = language ?? look.language;
  const [size, weight] = VARIANTS[variant];
  // A figure is digits alone, which need no room for marks.
  const leading = variant === "figure" ? "leading-[1.2]" : TYPEFACES[script].leading;
  return (
    <NativeText
      className={clsx("max-w-full shrink", size, leading, INK_CLASSES[ink], className)}
      style={{
        fontFamily: fontFamily(script, weight),
        writingDirection: directionOf(script),
        textAlign: centred ? "center" : "start",
      }}
      maxFontSizeMultiplier={BARELY_SCALED.has(variant) ? 1.15 : undefined}
      {...props}
    >
      {script === "ur" && typeof children === "string"
        ? children.replace(SPACE_BY_LATIN, "  ")
        : children}
    </NativeText>
  );
});
