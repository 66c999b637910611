import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { classes } from "@/lib/classes";
import type { Ink } from "@/theme/tones";
import { Icon, Spinner } from "./icon";
import type { LucideIcon } from "./icons";
import { Text } from "./text";

const INKS = {
  primary: "on-accent",
  secondary: "ink",
  quiet: "good",
  danger: "bad",
} satisfies Record<string, Ink>;

const surface = cva(
  "min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-md px-3 py-1.5 active:opacity-70",
  {
    variants: {
      variant: {
        primary: "min-h-14 bg-accent",
        secondary: "bg-raised",
        quiet: "",
        danger: "bg-bad-tint",
      },
    },
  },
);

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof INKS;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  busy = false,
  disabled = false,
  className,
}: ButtonProps): ReactElement {
  const ink = disabled ? "muted" : INKS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={classes(surface({ variant }), className)}
      onPress={() => onPress()}
    >
      {busy ? (
        <Spinner ink={ink} />
      ) : (
        icon && <Icon icon={icon} ink={ink} size={18} filled={variant === "primary"} />
      )}
      <Text variant="strong" ink={ink} centred>
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, "label" | "onPress" | "busy" | "className"> {
  icon: LucideIcon;
}

export function IconButton({
  label,
  icon,
  onPress,
  busy = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={classes(
        "size-12 items-center justify-center rounded-full border border-line bg-card active:bg-raised",
        className,
      )}
      onPress={() => onPress()}
    >
      {busy ? <Spinner /> : <Icon icon={icon} />}
    </Pressable>
  );
}
