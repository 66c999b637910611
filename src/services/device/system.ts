import { LANGUAGES, type Language } from "@driver-shifts/domain/wire/driver";
import Constants from "expo-constants";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { getLocales } from "expo-localization";
import { AppState, Linking, Platform } from "react-native";

export { hide as hideSplash, preventAutoHideAsync as holdSplash } from "expo-splash-screen";

export function appVersion(): string {
  return Constants.expoConfig?.version ?? "";
}

/** The first of the phone's languages that the app speaks. */
export function phoneLanguage(): Language {
  const [spoken] = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return spoken ?? "en";
}

export function onForeground(action: () => void): () => void {
  const subscription = AppState.addEventListener(
    "change",
    (state) => state === "active" && action(),
  );
  return () => subscription.remove();
}

/** Undefined in a browser, which has no way to its settings. */
export const openAppSettings =
  Platform.OS === "web" ? undefined : (): void => void Linking.openSettings();

/** Felt through gloves, when the screen is hard to see in the sun. */
export function buzzSaved(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
