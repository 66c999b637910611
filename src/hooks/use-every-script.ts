import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import { useCallback, useState } from "react";
import { loadFonts } from "@/services/device/fonts";
import { useAfterFocus } from "./use-after-focus";

/** Loads the other scripts' fonts once a screen that names every language is already showing. */
export function useEveryScript(): boolean {
  const [isLoaded, setLoaded] = useState(false);
  useAfterFocus(
    useCallback(() => {
      void Promise.all(LANGUAGES.map((language) => loadFonts(language, ["bold"]))).then(() =>
        setLoaded(true),
      );
    }, []),
  );
  return isLoaded;
}
