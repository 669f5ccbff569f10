const path = require("node:path");

const { version } = require("./package.json");

const NAVY = "#0B2253";
const {
  TOWNKEEP_SERVER_URL,
  TOWNKEEP_APP_ID,
  TOWNKEEP_BUILD_NUMBER,
  GOOGLE_MAPS_IOS_KEY,
  GOOGLE_MAPS_ANDROID_KEY,
} = process.env;
const applicationId = TOWNKEEP_APP_ID || "org.townkeep.app";
const buildNumber = TOWNKEEP_BUILD_NUMBER || "1";

if (!/^[1-9]\d{0,8}$/.test(buildNumber))
  throw new Error(
    `TOWNKEEP_BUILD_NUMBER must be an integer from 1 to 999999999, not "${buildNumber}".`,
  );
if (TOWNKEEP_SERVER_URL && !/^https?:\/\/[^/]/.test(TOWNKEEP_SERVER_URL))
  throw new Error(
    `TOWNKEEP_SERVER_URL must be a URL such as https://works.example.gov, not "${TOWNKEEP_SERVER_URL}".`,
  );

module.exports = ({ projectRoot }) => {
  // Relative to the project that reads this file, which need not be this directory.
  const resolveFile = (filePath) =>
    `./${path.relative(projectRoot, path.join(__dirname, filePath))}`;

  return {
    name: "Townkeep",
    slug: "townkeep",
    scheme: "townkeep",
    version,
    platforms: ["ios", "android", "web"],
    icon: resolveFile("assets/icon.png"),
    userInterfaceStyle: "light",
    ios: { bundleIdentifier: applicationId, buildNumber, supportsTablet: true },
    android: {
      package: applicationId,
      versionCode: Number(buildNumber),
      // Expo's template requests these, and the app uses neither.
      blockedPermissions: [
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.VIBRATE",
      ],
      // A restored backup would copy a session token and an outbox to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveFile("assets/adaptive-icon.png"),
        backgroundColor: NAVY,
      },
    },
    web: {
      favicon: resolveFile("assets/logo.png"),
      lang: "en",
      themeColor: NAVY,
      output: "single",
    },
    experiments: { baseUrl: process.env.TOWNKEEP_WEB_BASE_PATH },
    plugins: [
      [
        "expo-splash-screen",
        {
          image: resolveFile("assets/splash.png"),
          imageWidth: 160,
          backgroundColor: NAVY,
        },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission:
            "Townkeep uses the camera to add photos to work logs and reports.",
          photosPermission:
            "Townkeep uses the photos that you choose in work logs and reports.",
          microphonePermission: false,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Townkeep uses your location to place work orders and to record where work was logged.",
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // Never shown. expo-location links Core Motion, so the App Store requires a text for it.
          motionUsagePermission:
            "Townkeep does not read or record your motion activity.",
        },
      ],
      [
        "react-native-maps",
        {
          iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
          androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        },
      ],
      // An app that is built with Xcode 27 and has no scene manifest crashes at launch on iOS 27.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      "expo-background-task",
      "@react-native-community/datetimepicker",
      resolveFile("plugins/withLargerAsyncStorage.js"),
    ],
    extra: {
      serverUrl: TOWNKEEP_SERVER_URL
        ? new URL(TOWNKEEP_SERVER_URL).origin
        : undefined,
      hasMapsKey: {
        ios: Boolean(GOOGLE_MAPS_IOS_KEY),
        android: Boolean(GOOGLE_MAPS_ANDROID_KEY),
      },
    },
  };
};
