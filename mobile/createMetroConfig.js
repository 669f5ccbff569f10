const { getDefaultConfig } = require("expo/metro-config");

/** Metro's configuration for the Expo project in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("woff2");
  config.transformer.getTransformOptions = async (
    entryPaths,
    { platform },
  ) => ({
    transform: {
      experimentalImportSupport: true,
      // Evaluates a module on its first use. In a browser, each StyleSheet.create compiles CSS.
      inlineRequires: platform === "web",
    },
  });
  return config;
};
