const babelJest = require("babel-jest");

// Outside production, babel-preset-expo's output for iOS and Android differs only in this value.
const PLATFORM_VARIABLE = "EXPO_OS";

const resultsByPath = new Map();

/** babel-jest, which here transforms a file once for all the projects that run in this process. */
exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    process(source, filePath, options) {
      const isReusable =
        resultsByPath.get(filePath)?.source === source &&
        !source.includes(PLATFORM_VARIABLE);
      if (!isReusable) {
        const output = transformer.process(source, filePath, options);
        resultsByPath.set(filePath, { source, output });
      }
      return resultsByPath.get(filePath).output;
    },
  };
};
