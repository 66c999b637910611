import { useUnstableGlobalHref } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { recoverPhoto, takePhoto, type Shot } from "@/services/device/camera";
import { newId } from "@/services/device/ids";
import { useWorkspace } from "./use-workspace";

export type CameraState = "idle" | "busy" | "denied" | "failed" | "no_room";

/** Takes a photo for one field and keeps it. If the system ended the app behind the camera, the same field gets the photo on return. */
export function useCamera(
  field: string,
  onPhoto: (photoId: string) => void,
): { state: CameraState; open: () => void } {
  const { drafts, files } = useWorkspace();
  const href = useUnstableGlobalHref();
  const [wasInterrupted] = useState(() => drafts.interruptedCapture?.field === field);
  const [state, setState] = useState<CameraState>(wasInterrupted ? "busy" : "idle");

  const keep = async (shot: Shot): Promise<CameraState> => {
    if (typeof shot === "string") return shot === "denied" ? shot : "idle";
    const photoId = newId();
    try {
      await files.keepPhoto(photoId, shot.uri);
    } catch {
      return "no_room";
    }
    onPhoto(photoId);
    return "idle";
  };

  const follow = (shooting: Promise<Shot>): void =>
    void shooting
      .then(keep, (): CameraState => "failed")
      .then(setState)
      .then(() => drafts.endCapture());

  const recover = useEffectEvent(() => follow(recoverPhoto()));
  useEffect(() => {
    if (wasInterrupted) recover();
  }, [wasInterrupted]);

  return {
    state,
    open: () => {
      setState("busy");
      follow(drafts.beginCapture({ field, href }).then(takePhoto));
    },
  };
}
