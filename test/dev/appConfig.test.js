import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";
import { json } from "node:stream/consumers";
import { test } from "node:test";

import { REPOSITORY_ROOT, spawnExpo } from "../../scripts/expoCli.js";

const config = await json(
  spawnExpo({
    project: "mobile",
    args: ["config", "--type", "introspect", "--json"],
    environment: {
      TOWNKEEP_SERVER_URL: "https://works.town.example/app/",
      TOWNKEEP_BUILD_NUMBER: "42",
      GOOGLE_MAPS_IOS_KEY: "ios-key",
      GOOGLE_MAPS_ANDROID_KEY: "android-key",
    },
    stdio: ["ignore", "pipe", "inherit"],
  }).stdout,
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test("the build carries the origin of the server address", () => {
  assert.equal(config.extra.serverUrl, "https://works.town.example");
});

test("both platforms get the build number", () => {
  assert.equal(ios.infoPlist.CFBundleVersion, "42");
  assert.equal(config.android.versionCode, 42);
});

test("each platform gets its own map key", () => {
  const androidKey = manifest.application[0]["meta-data"].find(
    ({ $ }) => $["android:name"] === "com.google.android.geo.API_KEY",
  );
  assert.equal(ios.infoPlist.GMSApiKey, "ios-key");
  assert.equal(androidKey.$["android:value"], "android-key");
});

test("the iOS app has a scene manifest", () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
});

test("the iOS app may run its background task", () => {
  assert.ok(ios.infoPlist.UIBackgroundModes.includes("processing"));
  assert.deepEqual(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    "com.expo.modules.backgroundtask.processing",
  ]);
});

test("every iOS permission text is the app's own", () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );
  assert.deepEqual(texts.map(([key]) => key).sort(), [
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  for (const [, text] of texts) assert.match(text, /^Townkeep /);
});

test("the Android manifest requests no unused permission", () => {
  const permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  assert.deepEqual(permissions.sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the icon files exist", () => {
  for (const iconPath of [
    config.icon,
    config.android.adaptiveIcon.foregroundImage,
  ])
    assert.ok(
      existsSync(path.join(REPOSITORY_ROOT, "mobile", iconPath)),
      iconPath,
    );
});
