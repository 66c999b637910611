import { createStore } from "zustand/vanilla";

export const connection = createStore<{ online: boolean }>((set) => {
  window.addEventListener("online", () => set({ online: true }));
  window.addEventListener("offline", () => set({ online: false }));
  return { online: navigator.onLine };
});
