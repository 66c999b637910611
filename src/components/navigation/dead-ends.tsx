import { router, useIsFocused, type ErrorBoundaryProps } from "expo-router";
import { useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Empty } from "@/components/ui/empty-state";
import { SearchX, TriangleAlert } from "@/components/ui/icons";
import { Screen } from "@/components/ui/screen";

export function goHome(): void {
  router.dismissTo("/");
}

/** For a screen whose work is done, or that no longer applies. */
export function LeaveForHome(): null {
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (isFocused) goHome();
  }, [isFocused]);
  return null;
}

export function MissingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("system.appName")}
      footer={<Button label={t("action.goHome")} onPress={goHome} />}
    >
      <Empty icon={SearchX} title={t("screen.missing")} message={t("screen.missingHelp")} />
    </Screen>
  );
}

/** Takes the place of one screen that threw. The outbox lives outside every screen, and goes on sending. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      root
      title={t("system.appName")}
      footer={<Button label={t("action.goHome")} onPress={goHome} />}
    >
      <Empty icon={TriangleAlert} title={t("screen.crashed")} message={t("screen.crashedHelp")}>
        <Button variant="secondary" label={t("action.retry")} onPress={() => void retry()} />
      </Empty>
    </Screen>
  );
}
