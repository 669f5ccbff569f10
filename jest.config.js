const shared = {
  testEnvironment: "<rootDir>/test/mobile/support/environment.cjs",
  modulePathIgnorePatterns: ["<rootDir>/dist"],
  // Otherwise each read of one of these calls into Node's `vm` module.
  sandboxInjectedGlobals: [
    "Array",
    "Error",
    "JSON",
    "Math",
    "Number",
    "Object",
    "Reflect",
    "String",
  ],
};

// Sucrase is ten times faster than Babel, and these packages need nothing from Expo's preset.
// It would initialize the class fields that react-native-maps only declares.
const SUCRASE_FILE_PATTERN =
  "/node_modules/(react-native-(?!maps)|@react-navigation/).*\\.[jt]sx?$";

function createTransform(platform) {
  const options = {
    // The mocks of Reanimated and Worklets call plain functions.
    presets: [["babel-preset-expo", { reanimated: false, worklets: false }]],
    // Jest runs CommonJS, in which import() must become require().
    plugins: ["@babel/plugin-transform-dynamic-import"],
    caller: { name: "metro", bundler: "metro", engine: "hermes", platform },
    // Babel would otherwise look for these files for each file that it transforms.
    babelrc: false,
    configFile: false,
    browserslistConfigFile: false,
    overrides: [
      { test: "./node_modules", inputSourceMap: false, sourceMaps: false },
    ],
  };
  const transformer =
    platform === "web"
      ? "babel-jest"
      : "<rootDir>/test/mobile/support/phoneTransformer.cjs";
  return {
    [SUCRASE_FILE_PATTERN]: [
      "@sucrase/jest-plugin",
      { jsxRuntime: "automatic", production: true },
    ],
    "\\.[jt]sx?$": [transformer, options],
  };
}

function createPhoneProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/mobile/phone/**/*.test.js"],
    testEnvironment: "<rootDir>/test/mobile/phone/support/environment.cjs",
    setupFilesAfterEnv: ["<rootDir>/test/mobile/phone/support/setup.js"],
    testEnvironmentOptions: {
      customExportConditions: ["require", "react-native"],
    },
    transform: createTransform(platform),
  };
}

export default {
  // One process loads the server once, and transforms each file once for both phone presets.
  maxWorkers: 1,
  // Prints the failures and the counts. `--reporters=default` also lists the tests and their logs.
  reporters: [["summary", { summaryThreshold: 0 }]],
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testMatch: ["<rootDir>/test/mobile/logic/**/*.test.js"],
      setupFiles: ["moment-timezone"],
      transform: createTransform("ios"),
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
    {
      ...shared,
      displayName: "browser",
      preset: "jest-expo/web",
      testEnvironment: "jsdom",
      testMatch: ["<rootDir>/test/mobile/browser/**/*.test.js"],
      transform: createTransform("web"),
    },
  ],
};
