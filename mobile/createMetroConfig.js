const { readdirSync } = require("node:fs");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const SOURCE_DIRECTORY = path.join(__dirname, "src");
// These keep their imports at the top, so that preloadScreens evaluates an order's page and the log form whole.
const PRELOADED_PATHS = [
  "screens/work/WorkOrderDetailScreen.js",
  "screens/work/LogWorkScreen.js",
  "components/comments/",
  "components/form/",
  "components/layout/FormScreen.js",
  "components/workLog/",
  "hooks/workLog/",
].map(path.normalize);

function buildInlineRequiresBlockList() {
  const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter(
    (filePath) => PRELOADED_PATHS.some((prefix) => filePath.startsWith(prefix)),
  );
  return Object.fromEntries(
    filePaths.map((filePath) => [path.join(SOURCE_DIRECTORY, filePath), true]),
  );
}

/** Metro's configuration for the Expo project in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("woff2");
  config.transformer.getTransformOptions = async (
    entryPaths,
    { platform, dev },
  ) => ({
    transform: {
      experimentalImportSupport: true,
      // Evaluates a module on its first use. In a browser, each StyleSheet.create compiles CSS.
      inlineRequires: platform === "web" &&
        !dev && {
          blockList: buildInlineRequiresBlockList(),
        },
    },
  });
  return config;
};
