import { beforeEach, expect, jest, test } from "@jest/globals";
import { send } from "@/services/api/http";
import { devicePorts } from "@/services/device/ports";
import { disk } from "./fakes/disk";
import { changeNetwork, network, PHONE_SERVER_URL } from "./fakes/network";
import { returnToApp } from "./fakes/system";
import { eventually } from "./support/eventually";
import { server } from "./support/server";

const becomesOnline = (online: boolean) =>
  eventually(() => expect(devicePorts.network.isOnline()).toBe(online));

beforeEach(async () => {
  await server.fault({});
  changeNetwork({ connected: false });
  await becomesOnline(false);
});

test("on a LAN with no internet, the phone is online once our server answers", async () => {
  changeNetwork({ connected: true });
  await becomesOnline(true);
  changeNetwork({ validated: false });
  await becomesOnline(true);
  expect(new Set(network.requested)).toEqual(new Set([`${PHONE_SERVER_URL}/health`]));
});

test("a signal that carries no data is offline, until the data flows with no word from the system", async () => {
  changeNetwork({ connected: true, serverReachable: false });
  await jest.advanceTimersByTimeAsync(5000);
  await becomesOnline(false);
  network.serverReachable = true;
  await jest.advanceTimersByTimeAsync(5000);
  await becomesOnline(true);
});

test("a network that returned while the app was suspended is noticed on coming back", async () => {
  network.connected = true;
  returnToApp();
  await becomesOnline(true);
});

test("a request that is never answered is cut off", async () => {
  network.connected = true;
  await server.fault({ delayMs: 60_000, path: "/zones" });
  const failure = send(devicePorts, { method: "GET", path: "/zones" }).catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await failure).toBe("no_connection");
});

test("a refused or cancelled download leaves no file", async () => {
  network.connected = true;
  const download = (path: string, { signal } = new AbortController()) =>
    devicePorts.network.download({
      url: PHONE_SERVER_URL + path,
      headers: {},
      signal,
      onProgress() {},
    });
  await expect(download("/files/anything")).rejects.toThrow("401");

  const controller = new AbortController();
  const cancelled = download("/health", controller);
  controller.abort();
  await expect(cancelled).rejects.toThrow("aborted");
  expect(disk.cached()).toEqual([]);
});
