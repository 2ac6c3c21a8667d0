import type { ExpoConfig } from "expo/config";
import { withInfoPlist } from "expo/config-plugins";

const APP_ID = process.env.APP_ID ?? "com.example.courier";
const SERVER_URL = process.env.SERVER_URL ?? "";
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;

// The page colours and the Vendor's accent of client/constants/theme.ts, which cannot be loaded here.
const [LIGHT, DARK, BRAND] = ["#FFFFFF", "#111827", "#047857"];

const CAMERA = "Courier uses the camera to photograph parcels and deliveries, and to scan handover codes.";
const ALWAYS =
  "While you carry a parcel, Courier shares your position with its sender, also with the screen off.";

const config: ExpoConfig = {
  name: "Courier",
  slug: "courier-marketplace",
  version: "0.1.0",
  scheme: "courier",
  icon: "./client/assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP reaches only the local network, where a development server is.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./client/assets/icon-foreground.png",
      monochromeImage: "./client/assets/icon-foreground.png",
      backgroundColor: BRAND,
    },
    // The cache holds handover codes and recipients' phones.
    allowBackup: false,
    // The location task is a persisted job, which Android schedules only with RECEIVE_BOOT_COMPLETED.
    permissions: ["android.permission.POST_NOTIFICATIONS", "android.permission.RECEIVE_BOOT_COMPLETED"],
    // Expo's template and notifee declare these for things that the app never does.
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW", "android.permission.SCHEDULE_EXACT_ALARM"],
  },
  web: { bundler: "metro", output: "single", favicon: "./client/assets/favicon.png" },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./client/assets/splash.png",
        imageWidth: 160,
        backgroundColor: LIGHT,
        dark: { backgroundColor: DARK },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Courier uses your position to find requests near you and to place a pin. While you carry a parcel, its sender sees where you are, also with the screen off.",
        // These three are never shown, but the App Store wants a text for each prompt that a linked library could raise.
        locationAlwaysAndWhenInUsePermission: ALWAYS,
        locationAlwaysPermission: ALWAYS,
        motionUsagePermission: "Courier does not read your motion or fitness activity.",
        isIosBackgroundLocationEnabled: true,
        // Sharing starts on screen and goes on as a foreground service, which needs no "all the time" permission.
        isAndroidForegroundServiceEnabled: true,
        // Alerts use it too: see client/platform/push.ts.
        androidForegroundServiceIcon: "./client/assets/notification.png",
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Courier opens your photos so that you can choose one of a parcel or a delivery.",
        cameraPermission: CAMERA,
        microphonePermission: false,
      },
    ],
    ["expo-camera", { cameraPermission: CAMERA, microphonePermission: false, recordAudioAndroid: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_API_KEY },
    ],
    [
      "expo-build-properties",
      { android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] } },
    ],
    "@react-native-community/datetimepicker",
  ],
  experiments: { reactCompiler: true },
  extra: { serverUrl: SERVER_URL, hasMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
};

// expo-task-manager adds background fetch, and the App Store refuses a background mode that is not used.
export default withInfoPlist(config, (ios) => {
  ios.modResults.UIBackgroundModes = ["location"];
  return ios;
});
