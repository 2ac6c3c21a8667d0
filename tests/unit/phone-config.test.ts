import { execFileSync } from "node:child_process";
import { beforeAll, expect, test } from "vitest";
import { packagePath } from "../../server/paths";

interface Element {
  $: Record<string, string>;
}

interface Introspection {
  extra: Record<string, unknown>;
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: {
        manifest: {
          manifest: { "uses-permission": Element[]; application: [Element & { "meta-data": Element[] }] };
        };
        gradleProperties: { key?: string; value?: string }[];
      };
    };
  };
}

/** The native settings that a build with this environment would get. It writes nothing. */
function introspect(environment: Record<string, string>) {
  const json = execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"],
    {
      cwd: packagePath(""),
      env: {
        PATH: process.env.PATH,
        NODE_ENV: "production",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_DOTENV: "1",
        ...environment,
      },
      encoding: "utf8",
    },
  );
  const { extra, _internal }: Introspection = JSON.parse(json);
  const { ios, android } = _internal.modResults;
  const {
    application: [application],
    "uses-permission": permissions,
  } = android.manifest.manifest;
  const mapsKey = application["meta-data"].find(
    ({ $ }) => $["android:name"] === "com.google.android.geo.API_KEY",
  );
  return {
    extra,
    plist: ios.infoPlist,
    application,
    gradle: android.gradleProperties,
    mapsKeys: [ios.infoPlist.GMSApiKey, mapsKey?.$["android:value"]],
    permissions: permissions
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]!.replace("android.permission.", "")),
  };
}

let build: ReturnType<typeof introspect>;
beforeAll(() => {
  build = introspect({ GOOGLE_MAPS_API_KEY: "test-key", SERVER_URL: "https://courier.example.com" });
});

test("iOS explains in our own words each permission that it or a library could ask for", () => {
  const texts = Object.entries(build.plist).filter(
    ([key]) => /UsageDescription$/.test(key) && !/LocalNetwork/.test(key),
  );
  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Courier .* codes/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Courier .* photos/),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Courier .* position.* screen off/),
    NSMotionUsageDescription: expect.stringMatching(/^Courier does not/),
    NSLocationAlwaysUsageDescription: expect.stringMatching(/^While you carry/),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringMatching(/^While you carry/),
  });
});

test("both systems allow location in the background, with only the while-using permission", () => {
  expect(build.permissions).not.toContain("ACCESS_BACKGROUND_LOCATION");
  expect(build.plist.UIBackgroundModes).toEqual(["location"]);
  expect(build.permissions).toEqual(
    expect.arrayContaining([
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "RECEIVE_BOOT_COMPLETED",
    ]),
  );
});

test("Android asks for the camera but not the microphone, and backs nothing up", () => {
  expect(build.permissions).toContain("CAMERA");
  expect(build.permissions).not.toContain("RECORD_AUDIO");
  expect(build.application.$["android:allowBackup"]).toBe("false");
});

test("Android may notify, under the small icon that the alerts name", () => {
  expect(build.permissions).toContain("POST_NOTIFICATIONS");
  expect(JSON.stringify(build.application)).toContain('"@drawable/location_foreground_service_icon"');
});

test("neither system allows plain HTTP to the internet", () => {
  expect(build.plist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  expect(build.application.$["android:usesCleartextTraffic"]).toBeUndefined();
});

test("both systems open courier:// links", () => {
  expect(build.plist.CFBundleURLTypes).toContainEqual({
    CFBundleURLSchemes: expect.arrayContaining(["courier"]),
  });
  expect(JSON.stringify(build.application)).toContain('"android:scheme":"courier"');
});

test("Gradle is told where notifee's library is", () => {
  expect(build.gradle.find(({ key }) => key === "android.extraMavenRepos")?.value).toContain(
    "@notifee/react-native/android/libs",
  );
});

test("the Maps key and the server's address come from the environment, and may be left out", () => {
  expect(build).toMatchObject({
    mapsKeys: ["test-key", "test-key"],
    extra: { hasMapsKey: true, serverUrl: "https://courier.example.com" },
  });
  expect(introspect({})).toMatchObject({
    mapsKeys: [undefined, undefined],
    extra: { hasMapsKey: false, serverUrl: "" },
  });
});
