const shared = {
  testEnvironment: "<rootDir>/test/mobile/support/environment.cjs",
  modulePathIgnorePatterns: ["<rootDir>/dist"],
};

function createTransform(platform) {
  const options = {
    presets: ["babel-preset-expo"],
    // Jest runs CommonJS, in which import() must become require().
    plugins: ["@babel/plugin-transform-dynamic-import"],
    caller: { name: "metro", bundler: "metro", platform },
  };
  return { "\\.[jt]sx?$": ["babel-jest", options] };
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
  // The default of one less than the cores would run the two presets one after the other on two.
  maxWorkers: 2,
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
