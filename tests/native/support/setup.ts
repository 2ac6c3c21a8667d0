import "react-native-gesture-handler/jestSetup";
import { device } from "./device";
import { DEVICE_MODULES } from "./device-modules";

for (const [name, fake] of Object.entries(DEVICE_MODULES))
  jest.doMock(name, () => ({ __esModule: true, ...fake }));

// These libraries ship their own stand-ins. Storage is taken once, so that it outlives a restart of the app's modules.
const storage = jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock");
jest.doMock("@react-native-async-storage/async-storage", () => storage);
jest.doMock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.doMock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// A list draws no rows until it has a size.
const MEASURE = "@shopify/flash-list/dist/recyclerview/utils/measureLayout";
const size = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
jest.doMock(MEASURE, () => ({
  ...jest.requireActual(MEASURE),
  measureParentSize: size(800),
  measureFirstChildLayout: size(800),
  measureItemLayout: size(100),
}));

/** React Native's FormData takes a file by its address. */
class PhoneFormData extends outside.FormData {
  append(name: string, value: string | Blob) {
    if (typeof value === "string") return super.append(name, value);
    const { uri, type } = value as Blob & { uri: string };
    if (!device.files.has(uri)) throw new Error(`There is no file at ${uri}`);
    super.append(name, new outside.Blob([device.texts.get(uri) ?? outside.photo], { type }), "photo.jpg");
  }
}

Object.assign(globalThis, { WebSocket: outside.WebSocket, FormData: PhoneFormData });

// The toast library still uses React Native's own SafeAreaView.
const { warn } = console;
console.warn = (...words) =>
  /^SafeAreaView has been deprecated/.test(words[0]) ? undefined : warn(...words);
