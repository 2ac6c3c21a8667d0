import { createHash, randomUUID } from "node:crypto";
import type { Notification } from "@notifee/react-native";
import { Platform } from "react-native";
import { device, fixAt, handlers, isGranted, type Permission } from "./device";
import { server } from "./outside";

// Each is as much of a native module as the app uses, written from that module's types.

function status(permission: Permission) {
  const granted = isGranted(permission);
  const answered = device.asked.has(permission);
  return {
    granted,
    // Android asks again after one refusal, and iOS never does.
    canAskAgain: granted || !answered || Platform.OS === "android",
    status: granted ? "granted" : answered ? "denied" : "undetermined",
  };
}

async function ask(permission: Permission) {
  device.asked.add(permission);
  return status(permission);
}

function requirePermission(permission: Permission) {
  if (!isGranted(permission)) throw new Error(`No permission for ${permission}`);
}

function newFile(folder: string) {
  const uri = `file:///cache/${folder}/${randomUUID()}.jpg`;
  device.files.add(uri);
  return uri;
}

async function pick(source: "camera" | "library") {
  if (source === "camera") requirePermission("camera");
  device.pickers.push(source);
  return { canceled: false, assets: [{ uri: newFile("ImagePicker"), width: 4000, height: 3000 }] };
}

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
  }
  private get held() {
    return [...device.files].filter((uri) => uri.startsWith(this.uri));
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
  get exists() {
    return this.held.length > 0;
  }
  get size() {
    return device.texts.get(this.uri)?.length ?? 0;
  }
  create() {}
  write(text: string) {
    device.files.add(this.uri);
    device.texts.set(this.uri, text);
  }
  delete() {
    for (const uri of this.held) device.files.delete(uri);
  }
  async move({ uri }: Entry) {
    this.delete();
    device.files.add((this.uri = uri));
  }
}

const bitmap = {
  width: 4000,
  height: 3000,
  release() {},
  saveAsync: async () => ({ uri: newFile("ImageManipulator") }),
};
const editor = { renderAsync: async () => bitmap, resize: (): object => editor, release() {} };

const notificationSettings = async () => ({ authorizationStatus: isGranted("notifications") ? 1 : 0 });

export const DEVICE_MODULES: Record<string, object> = {
  "expo-constants": { default: { expoConfig: { extra: { serverUrl: server.url, hasMapsKey: false } } } },
  "expo-crypto": {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest("hex"),
  },
  "expo-secure-store": {
    async getItemAsync(key: string) {
      if (device.keychainLocked) throw new Error("User interaction is not allowed.");
      return device.keychain.get(key) ?? null;
    },
    setItemAsync: async (key: string, value: string) => void device.keychain.set(key, value),
    deleteItemAsync: async (key: string) => void device.keychain.delete(key),
  },
  "expo-network": {
    getNetworkStateAsync: async () => ({ isConnected: true }),
    addNetworkStateListener(listener: (state: { isConnected: boolean }) => void) {
      handlers.network.add(listener);
      return { remove: () => handlers.network.delete(listener) };
    },
  },
  "expo-location": {
    Accuracy: { High: 4 },
    PermissionStatus: { DENIED: "denied" },
    getForegroundPermissionsAsync: async () => status("location"),
    requestForegroundPermissionsAsync: () => ask("location"),
    async getCurrentPositionAsync() {
      requirePermission("location");
      return fixAt(device.position);
    },
    async startLocationUpdatesAsync(task: string) {
      requirePermission("location");
      device.runningTasks.add(task);
    },
    hasStartedLocationUpdatesAsync: async (task: string) => device.runningTasks.has(task),
    stopLocationUpdatesAsync: async (task: string) => void device.runningTasks.delete(task),
  },
  "expo-task-manager": { defineTask: handlers.tasks.set.bind(handlers.tasks) },
  "expo-camera": { Camera: { requestCameraPermissionsAsync: () => ask("camera") }, CameraView: "CameraView" },
  "expo-image-picker": {
    requestCameraPermissionsAsync: () => ask("camera"),
    launchCameraAsync: () => pick("camera"),
    launchImageLibraryAsync: () => pick("library"),
  },
  "expo-image-manipulator": { ImageManipulator: { manipulate: () => editor }, SaveFormat: { JPEG: "jpeg" } },
  "expo-file-system": {
    File: Entry,
    Directory: Entry,
    Paths: { document: "file:///documents", cache: "file:///cache" },
  },
  "expo-print": {
    async printToFileAsync({ html }: { html: string }) {
      device.printed.push(html);
      return { uri: newFile("Print") };
    },
  },
  "expo-sharing": { shareAsync: async (uri: string) => void device.shared.push(uri) },
  "@react-native-community/datetimepicker": {
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn() },
  },
  "react-native-maps": { default: "MapView", Marker: "Marker", Polyline: "Polyline" },
  "@notifee/react-native": {
    AndroidImportance: { HIGH: 4 },
    AuthorizationStatus: { AUTHORIZED: 1 },
    EventType: { PRESS: 1 },
    default: {
      getNotificationSettings: notificationSettings,
      requestPermission: () => ask("notifications").then(notificationSettings),
      createChannel: async ({ id }: { id: string }) => id,
      isChannelBlocked: async () => device.channelBlocked,
      displayNotification: async (notification: Notification) => void device.notifications.push(notification),
      cancelAllNotifications: async () => void (device.notifications = []),
      onForegroundEvent: (handler: typeof handlers.notification) => void (handlers.notification = handler),
      onBackgroundEvent() {},
    },
  },
};
