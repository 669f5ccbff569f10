const path = require("node:path");

const { version } = require("./package.json");

const NAVY = "#0B2253";
const {
  TOWNKEEP_SERVER_URL,
  TOWNKEEP_APP_ID,
  GOOGLE_MAPS_IOS_KEY,
  GOOGLE_MAPS_ANDROID_KEY,
} = process.env;
const applicationId = TOWNKEEP_APP_ID || "org.townkeep.app";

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
    ios: { bundleIdentifier: applicationId, supportsTablet: true },
    android: {
      package: applicationId,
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
        },
      ],
      [
        "react-native-maps",
        {
          iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
          androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        },
      ],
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
