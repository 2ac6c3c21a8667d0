import type { ExpoConfig } from "expo/config";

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
    // The location task is a persisted job, which Android schedules only with this.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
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
          "Courier uses your position to find requests near you, to place a pin, and to show a sender where their parcel is.",
        // Never shown, but the App Store wants a text for each prompt that a linked library could raise.
        locationAlwaysAndWhenInUsePermission: ALWAYS,
        locationAlwaysPermission: ALWAYS,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        // Sharing starts on screen and goes on as a foreground service, which needs no "all the time" permission.
        isAndroidForegroundServiceEnabled: true,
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

export default config;
