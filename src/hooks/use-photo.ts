import { useQuery } from "@tanstack/react-query";
import { useIsOffline } from "./use-outbox";
import type { Read } from "./use-read";
import { useWorkspace } from "./use-workspace";

/** Where a photo can be shown from. One that is not on the phone is fetched, and tried again when the signal returns. */
export function usePhotoUri(photoId: string): Read<string> {
  const { files } = useWorkspace();
  const isOffline = useIsOffline();
  const { data, error } = useQuery({
    queryKey: ["photo", photoId],
    queryFn: () => files.photoUri(photoId),
    enabled: ({ state }) => state.status !== "error" || !isOffline,
    staleTime: Infinity,
  });
  return { value: data, problem: error?.message };
}
