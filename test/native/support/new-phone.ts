// Each test gets a phone with nothing on it.
import "@/i18n/intl-polyfills";
import { afterEach, beforeEach, jest } from "@jest/globals";
import { camera, newCamera } from "../fakes/camera";
import { disk } from "../fakes/disk";
import { gps, newGps } from "../fakes/gps";
import { network, newNetwork } from "../fakes/network";
import { newNotifications, notifications } from "../fakes/notifications";
import { newShareSheet, shareSheet } from "../fakes/share-sheet";
import { newStores, stores } from "../fakes/stores";
import { newSystem, system } from "../fakes/system";

beforeEach(() => {
  jest.useFakeTimers();
  disk.format();
  Object.assign(camera, newCamera());
  Object.assign(gps, newGps());
  Object.assign(network, newNetwork());
  Object.assign(notifications, newNotifications());
  Object.assign(shareSheet, newShareSheet());
  Object.assign(stores, newStores());
  Object.assign(system, newSystem());
});

afterEach(() => disk.destroy());
