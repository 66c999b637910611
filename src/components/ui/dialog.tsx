import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView } from "react-native";
import { useDialog } from "@/store/dialog";
import { Button } from "./button";
import { Canvas } from "./canvas";
import { Card } from "./card";
import { Text } from "./text";

/** Shows the open question. Drawn by the app, so that it follows the chosen theme, language and direction. */
export function Dialog(): ReactElement | null {
  const { t } = useTranslation();
  const { open } = useDialog();
  if (!open) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, doubtful, answer } = open;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <Canvas className="bg-scrim">
        <ScrollView contentContainerClassName="grow items-center justify-center px-5 py-12">
          <Card hero className="w-full max-w-[400px]">
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {message !== undefined && <Text ink="muted">{message}</Text>}
            {confirmLabel !== undefined && (
              <Button
                variant={destructive ? "danger" : doubtful ? "secondary" : "primary"}
                label={confirmLabel}
                onPress={() => answer(true)}
              />
            )}
            <Button
              variant={doubtful ? "primary" : "secondary"}
              label={cancelLabel ?? t(confirmLabel ? "action.cancel" : "action.close")}
              onPress={() => answer(false)}
            />
          </Card>
        </ScrollView>
      </Canvas>
    </Modal>
  );
}
