import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import { useEffect, useState } from "react";
import { loadFonts } from "@/services/device/fonts";

/** Loads the other scripts' fonts once a screen that names every language is already showing. */
export function useEveryScript(): boolean {
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    void Promise.all(LANGUAGES.map((language) => loadFonts(language, ["bold"]))).then(() =>
      setLoaded(true),
    );
  }, []);
  return isLoaded;
}
