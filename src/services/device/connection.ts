import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import NetInfo from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";
import { SERVER_URL } from "./server-url";

export const connection = createStore<{ online: boolean }>((set) => {
  // Online means that our own server answers. By default the check would call a Google host.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityLongTimeout: 5 * MINUTE_MS,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false || isInternetReachable !== null)
      set({ online: isConnected !== false && isInternetReachable === true });
  });
  return { online: true };
});
