import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import path from "node:path";

import { hashElement } from "folder-hash";

import { buildWebApp } from "../../../scripts/buildWebApp.js";
import { REPOSITORY_ROOT } from "../../../scripts/expoCli.js";

const OUTPUT_NAME = "browser-tests";
const INPUT_PATHS = ["dev", "domain", "mobile", "scripts", "package-lock.json"];

async function hashBuildInputs() {
  const results = await Promise.all(
    INPUT_PATHS.map((inputPath) =>
      hashElement(path.join(REPOSITORY_ROOT, inputPath), {
        encoding: "hex",
        folders: { exclude: [".*", "node_modules", "android", "ios"] },
      }),
    ),
  );
  return results.map(({ hash }) => hash).join("");
}

/** Builds the dev entry, which is the real app with the drawn map, unless its inputs are unchanged. */
export default async function buildApp() {
  const outputDirectory = path.join(REPOSITORY_ROOT, "dist", OUTPUT_NAME);
  const markerPath = path.join(outputDirectory, `.${await hashBuildInputs()}`);
  if (!existsSync(markerPath)) {
    // Minifying would double the time of a first build.
    await buildWebApp({
      project: "dev",
      outputName: OUTPUT_NAME,
      minify: false,
      nodeOptions: process.env.npm_package_config_testV8Options?.split(" "),
    });
    await writeFile(markerPath, "");
  }
  process.env.E2E_APP_DIRECTORY = outputDirectory;
}
