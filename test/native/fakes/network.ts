import { once } from "node:events";
import { request } from "node:http";
import { buffer } from "node:stream/consumers";
import { DeviceEventEmitter, Platform } from "react-native";

/** The address in the app's build. The fake network leads it to `network.serverUrl`. */
export const PHONE_SERVER_URL = "https://shifts.test";

export const newNetwork = () => ({
  serverUrl: "",
  connected: true,
  /** Whether Android's own check, which calls a Google host, gets through. */
  validated: true,
  serverReachable: true,
  requested: [] as string[],
});
export const network = newNetwork();

function nativeState() {
  const { connected, validated } = network;
  return {
    type: connected ? "wifi" : "none",
    isConnected: connected,
    ...(Platform.OS === "android" && { isInternetReachable: connected && validated }),
  };
}

export function changeNetwork(change: Partial<typeof network>) {
  Object.assign(network, change);
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", nativeState());
}

export const RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => nativeState(),
};

/** A test's own calls, as the company, use the server's real address and need no signal. */
function route(url: string): string {
  if (network.serverUrl && url.startsWith(`${network.serverUrl}/`)) return url;
  network.requested.push(url);
  const getsThrough = network.serverUrl && network.connected && network.serverReachable;
  if (!getsThrough || !url.startsWith(`${PHONE_SERVER_URL}/`))
    throw new Error("Unable to resolve host");
  return url.replace(PHONE_SERVER_URL, network.serverUrl);
}

export async function exchange(url: string, options: object, body?: Uint8Array | null) {
  const [response] = await once(
    request(route(url), { ...options, agent: false }).end(body),
    "response",
  );
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

class NativeResponse extends globalThis.expo.SharedObject {
  reply;
  get status() {
    return this.reply.status;
  }
  get _rawHeaders() {
    return Object.entries(this.reply.headers);
  }
  async text() {
    return this.reply.body.toString();
  }
  async arrayBuffer() {
    return new Uint8Array(this.reply.body).buffer;
  }
}

/** Like the real one, it has no timeout of its own. */
class NativeRequest {
  private readonly cancelled = new AbortController();
  constructor(private readonly response: NativeResponse) {}
  async start(url: string, { method, headers }, body: Uint8Array | null) {
    const options = { method, headers: Object.fromEntries(headers), signal: this.cancelled.signal };
    this.response.reply = await exchange(url, options, body);
  }
  cancel() {
    this.cancelled.abort();
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
