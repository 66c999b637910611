// Puts the fakes where the libraries look for their native halves. Their JavaScript is the real one.
import { jest } from "@jest/globals";
import { randomUUID } from "node:crypto";
import { AppState, NativeModules } from "react-native";
import { ExpoImageManipulator, ExponentImagePicker } from "./camera";
import { FileSystem } from "./disk";
import { ExpoLocation } from "./gps";
import { ExpoFetchModule, PHONE_SERVER_URL, RNCNetInfo } from "./network";
import { NotifeeApiModule } from "./notifications";
import { ExpoPrint, ExpoSharing } from "./share-sheet";
import { ExpoSecureStore, RNCAsyncStorage } from "./stores";
import { addAppStateListener, ExpoLocalization, pickerDialog } from "./system";

process.env.EXPO_PUBLIC_SERVER_URL = `${PHONE_SERVER_URL}/`;

const EXPO_MODULES = {
  ExpoCrypto: { randomUUID },
  ExpoFetchModule,
  ExpoImageManipulator,
  ExpoLocalization,
  ExpoLocation,
  ExponentImagePicker,
  ExpoPrint,
  ExpoSecureStore,
  ExpoSharing,
  FileSystem,
};

const core = jest.requireMock("expo-modules-core");
const presetModule = core.requireNativeModule;
core.requireNativeModule = (name) => EXPO_MODULES[name] ?? presetModule(name);

globalThis.expo.reloadAppAsync = jest.fn();

Object.assign(AppState, { addEventListener: addAppStateListener });
const REACT_NATIVE_MODULES = {
  NotifeeApiModule,
  RNCAsyncStorage,
  RNCNetInfo,
  RNCDatePicker: pickerDialog,
  RNCTimePicker: pickerDialog,
  RNCMaterialDatePicker: pickerDialog,
  RNCMaterialTimePicker: pickerDialog,
};
for (const [name, value] of Object.entries(REACT_NATIVE_MODULES))
  Object.defineProperty(NativeModules, name, { value });

// The preset leaves Node's FormData in place, which turns a phone's file into text.
globalThis.FormData = jest
  .requireActual("expo/src/winter/FormData")
  .installFormDataPatch(jest.requireActual("react-native/Libraries/Network/FormData").default);

// NativeWind touches this deprecated component, which prints a warning in every test file.
Object.defineProperty(jest.requireActual("react-native"), "ImageBackground", { value: () => null });

// What Node has and Hermes lacks.
Reflect.deleteProperty(Array.prototype, "toSorted");
const HERMES_INTL = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];
for (const name of Object.getOwnPropertyNames(Intl))
  if (!HERMES_INTL.includes(name)) Reflect.deleteProperty(Intl, name);
