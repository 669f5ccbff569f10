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
    testEnvironmentOptions: {
      customExportConditions: ["require", "react-native"],
    },
    transform: createTransform(platform),
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testMatch: ["<rootDir>/test/mobile/logic/**/*.test.js"],
      transform: createTransform("ios"),
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
