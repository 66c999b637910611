import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./button";
import { X } from "./icons";
import { CONTENT_STYLE, Footer } from "./screen";
import { Text } from "./text";

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  short?: boolean;
}

export function SheetPanel({
  title,
  onClose,
  footer,
  short = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-scrim"
        onPress={onClose}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="flex-1">
        <View pointerEvents="box-none" className="flex-1">
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            snapPoints={[short ? "68%" : "95%"]}
            enableDynamicSizing={false}
            enablePanDownToClose
            topInset={top}
            backgroundComponent={null}
            handleComponent={null}
            onClose={onClose}
          >
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              className="flex-1 rounded-t-xl border-t border-line bg-canvas"
            >
              <View className="flex-row items-center gap-3 px-4 py-3">
                <Text variant="bar" role="heading" aria-level={2} className="flex-1">
                  {title}
                </Text>
                <IconButton icon={X} label={t("action.close")} onPress={onClose} />
              </View>
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={CONTENT_STYLE}
              >
                {children}
              </BottomSheetScrollView>
              {Boolean(footer) && <Footer>{footer}</Footer>}
            </View>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}
