import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import NetInfo from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";
import { SERVER_URL } from "./server-url";
import { onForeground } from "./system";

/** Online means that our own server answers. By default the check would call a Google host. */
export const connection = createStore<{ online: boolean }>((set) => {
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityLongTimeout: 5 * MINUTE_MS,
    useNativeReachability: false,
    // Set here, because Android gives listeners its own verdict, which stays "no internet" on a LAN.
    reachabilityTest: async ({ ok }) => {
      set({ online: ok });
      return ok;
    },
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false || isInternetReachable === false) set({ online: false });
  });
  // iOS reports no change of network that happened while the app was suspended.
  onForeground(() => void NetInfo.refresh());
  return { online: true };
});
