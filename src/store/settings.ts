import { LANGUAGES, THEMES, type Language } from "@driver-shifts/domain/wire/driver";
import pLimit from "p-limit";
import { z } from "zod";
import { create } from "zustand";
import { speak } from "@/i18n/i18n";
import { loadFonts } from "@/services/device/fonts";
import { devicePorts } from "@/services/device/ports";
import { phoneLanguage } from "@/services/device/system";
import { Shelf } from "@/services/storage/shelf";

const KEY = "settings";

const settingsSchema = z.object({
  /** Null follows the phone. */
  chosenLanguage: z.enum(LANGUAGES).nullable(),
  theme: z.enum(THEMES),
  notifications: z.boolean(),
  askedForNotifications: z.boolean(),
  askedForLocation: z.boolean(),
});
type Settings = z.output<typeof settingsSchema>;

export const useSettings = create<Settings & { language: Language }>(() => ({
  language: "en",
  chosenLanguage: null,
  theme: "system",
  notifications: true,
  askedForNotifications: false,
  askedForLocation: false,
}));

let shelf: Shelf | undefined;
/** A language waits for its font, and a later choice must not be overtaken by an earlier one. */
const inTurn = pLimit(1);

async function prepare(language: Language): Promise<void> {
  await loadFonts(language);
  await speak(language);
}

export async function loadSettings(): Promise<void> {
  shelf = await Shelf.open(devicePorts.store, "phone/");
  const stored = shelf.read(KEY, settingsSchema);
  const language = stored?.chosenLanguage ?? phoneLanguage();
  await prepare(language);
  useSettings.setState({ ...useSettings.getInitialState(), ...stored, language });
}

export function changeSettings(change: Partial<Settings>): Promise<void> {
  return inTurn(async () => {
    if (change.chosenLanguage) await prepare(change.chosenLanguage);
    useSettings.setState(({ language }) => ({
      ...change,
      language: change.chosenLanguage ?? language,
    }));
    await shelf?.writeIfRoom(KEY, settingsSchema.parse(useSettings.getState()));
  });
}
