import { router } from "expo-router";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type RefreshControlProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Refresh } from "@/hooks/use-read";
import { IconButton } from "./button";
import { IconTile } from "./icon";
import { ArrowLeft, RefreshCw, type LucideIcon } from "./icons";
import { Text } from "./text";

export const CONTENT_STYLE = { padding: 16, paddingTop: 4, gap: 12 };

export interface FrameProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A tab or first screen, with nowhere to go back to. */
  root?: boolean;
  icon?: LucideIcon;
  refresh?: Refresh;
  /** The main action, kept at the bottom and above the keyboard. */
  footer?: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function pullToRefresh(
  refresh: Refresh | undefined,
): ReactElement<RefreshControlProps> | undefined {
  return (
    refresh && <RefreshControl refreshing={refresh.isRefreshing} onRefresh={refresh.refresh} />
  );
}

export function Footer({ children }: PropsWithChildren): ReactElement {
  return <View className="gap-2 border-t border-line px-4 py-3">{children}</View>;
}

export function Frame({
  title,
  subtitle,
  root = false,
  icon,
  refresh,
  footer,
  children,
}: FrameProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      className="flex-1 bg-canvas"
      style={{ paddingTop: top }}
    >
      <View className="min-h-[72px] flex-row items-center gap-3 px-4 py-2">
        {!root && <IconButton icon={ArrowLeft} label={t("action.back")} onPress={goBack} />}
        {icon && <IconTile icon={icon} tone="good" />}
        <View className="flex-1">
          <Text variant="bar" role="heading" aria-level={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" ink="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {refresh && (
          <IconButton
            icon={RefreshCw}
            label={t("action.refresh")}
            busy={refresh.isRefreshing}
            onPress={refresh.refresh}
          />
        )}
      </View>
      {children}
      {Boolean(footer) && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

export function Screen({ children, ...frame }: FrameProps): ReactElement {
  return (
    <Frame {...frame}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
        refreshControl={pullToRefresh(frame.refresh)}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}
