/** Exports the web, iOS and Android bundles, and fails if one holds anything from dev/ or test/. */
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { SAMPLE_PASSWORD } from "../dev/seed/logins.js";
import { buildWebApp } from "./buildWebApp.js";
import { exportBundle, REPOSITORY_ROOT } from "./expoCli.js";

const DEVELOPMENT_SOURCE = /^\/(dev|test|bench)\//;

async function readFiles(directory, extension) {
  const fileNames = (await readdir(directory, { recursive: true })).filter(
    (name) => name.endsWith(extension),
  );
  return Promise.all(
    fileNames.map((name) => readFile(path.join(directory, name), "utf8")),
  );
}

async function checkBundle(platform, directory) {
  const sources = (await readFiles(directory, ".map")).flatMap(
    (sourceMap) => JSON.parse(sourceMap).sources,
  );
  if (!sources.includes("/mobile/App.js"))
    throw new Error(`The ${platform} source maps do not list /mobile/App.js`);

  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE.test(source),
  );
  if (developmentSources.length > 0)
    throw new Error(
      `The ${platform} bundle includes ${developmentSources.join(", ")}`,
    );
  if (
    (await readFiles(directory, ".js")).some((script) =>
      script.includes(SAMPLE_PASSWORD),
    )
  ) {
    throw new Error(`The ${platform} bundle includes the sample password`);
  }
  console.log(
    `${platform}: ${sources.length} modules, none from dev/ or test/`,
  );
}

await checkBundle(
  "web",
  await buildWebApp({ project: "mobile", outputName: "web" }),
);
for (const platform of ["ios", "android"]) {
  const outputDirectory = path.join(REPOSITORY_ROOT, "dist", platform);
  await exportBundle({ project: "mobile", platform, outputDirectory });
  await checkBundle(platform, outputDirectory);
}
