export const newSystem = () => ({
  languages: ["en"],
  dialogs: [] as { value: number; timeZoneName: string; answer: (result: object) => void }[],
});
export const system = newSystem();

export const ExpoLocalization = {
  getLocales: () => system.languages.map((languageCode) => ({ languageCode })),
};

/** Android's date and time dialogs. Opening one again sets it back to the value given. */
export const pickerDialog = {
  open: (options) => new Promise((answer) => system.dialogs.push({ ...options, answer })),
  dismiss: async () => true,
};

const appStateListeners = new Set<(state: string) => void>();

export function addAppStateListener(_event: string, listener: (state: string) => void) {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
}

export function returnToApp() {
  for (const listener of [...appStateListeners]) listener("active");
}
