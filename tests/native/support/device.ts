import type { Event, Notification } from "@notifee/react-native";
import type { Point } from "@shared/rules/distance";

export type Permission = "location" | "camera" | "notifications";

const factoryFresh = () => ({
  /** What the person will answer when asked, and what they have answered so far. */
  denies: new Set<Permission>(),
  asked: new Set<Permission>(),
  position: { lat: 53.8, lng: -1.55 } as Point,
  /** Reading the keychain throws, as on an iPhone that has not been unlocked since it started. */
  keychainLocked: false,
  keychain: new Map<string, string>(),
  files: new Set<string>(),
  /** What the text files hold, by address. Any other file is a photo. */
  texts: new Map<string, string>(),
  /** Where each photo came from. */
  pickers: [] as ("camera" | "library")[],
  /** The pages turned into PDFs, and the files given to the share sheet. */
  printed: [] as string[],
  shared: [] as string[],
  notifications: [] as Notification[],
  /** Android lets one kind of notification be switched off alone. */
  channelBlocked: false,
  runningTasks: new Set<string>(),
});

/** The phone that the faked modules stand for. Tests set it, and read what the app did to it. */
export const device = factoryFresh();

export const resetDevice = () => void Object.assign(device, factoryFresh());

/** What the app registered as its bundle loaded. */
export const handlers = {
  tasks: new Map<string, (event: { data: unknown; error: null }) => Promise<void>>(),
  notification: undefined as ((event: Event) => void) | undefined,
  network: new Set<(state: { isConnected: boolean }) => void>(),
};

export const isGranted = (permission: Permission) =>
  device.asked.has(permission) && !device.denies.has(permission);

export const fixAt = ({ lat, lng }: Point, timestamp = Date.now()) => ({
  coords: { latitude: lat, longitude: lng, accuracy: 5 },
  timestamp,
});

/** The system hands positions to every location task that is running. */
export async function deliverFixes(...locations: ReturnType<typeof fixAt>[]) {
  for (const name of device.runningTasks)
    await handlers.tasks.get(name)!({ data: { locations }, error: null });
}
