import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { useColorScheme, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Canvas } from "@/components/ui/canvas";
import { Dialog } from "@/components/ui/dialog";
import { LookContext, lookOf } from "@/hooks/use-look";
import { matchSurroundings } from "@/services/device/appearance";
import { hideSplash, holdSplash } from "@/services/device/system";
import { session } from "@/store/session";
import { loadSettings, useSettings } from "@/store/settings";

void holdSplash();

function LookProvider({ children }: PropsWithChildren): ReactElement {
  const language = useSettings((settings) => settings.language);
  const theme = useSettings((settings) => settings.theme);
  const systemMode = useColorScheme() === "dark" ? "dark" : "light";
  const mode = theme === "system" ? systemMode : theme;
  const look = useMemo(() => lookOf(language, mode), [language, mode]);
  const { bottom } = useSafeAreaInsets();
  const { canvas } = look.palette;

  const navigationTheme = useMemo(() => {
    const base = mode === "dark" ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: canvas, card: canvas } };
  }, [mode, canvas]);

  useLayoutEffect(() => matchSurroundings({ theme, canvas, language }), [theme, canvas, language]);
  useEffect(() => hideSplash(), []);

  return (
    <LookContext value={look}>
      <ThemeProvider value={navigationTheme}>
        <LocaleProvider direction={look.direction}>
          <StatusBar style={mode === "dark" ? "light" : "dark"} />
          <Canvas className="bg-canvas">
            <View className="flex-1" style={{ marginBottom: bottom }}>
              {children}
            </View>
          </Canvas>
          <Dialog />
        </LocaleProvider>
      </ThemeProvider>
    </LookContext>
  );
}

/** Holds the splash until the language, theme and session are known. None of them needs the network. */
export function AppProvider({ children }: PropsWithChildren): ReactElement | null {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    // A keychain that cannot be read leaves the driver signed out, with the outbox untouched.
    void Promise.allSettled([loadSettings(), session.restore()]).then(() => setReady(true));
  }, []);
  return isReady ? <LookProvider>{children}</LookProvider> : null;
}
