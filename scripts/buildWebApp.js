import { rename, rm } from "node:fs/promises";
import path from "node:path";

import { HASHED_FILE_PATTERN } from "@townkeep/server/src/routes/webApp.js";
import { generateSW } from "workbox-build";

import { exportBundle, REPOSITORY_ROOT } from "./expoCli.js";

const MAX_PRECACHED_FILE_BYTES = 10 * 1024 * 1024;

/** Exports the browser app of the workspace `project` to `dist/<outputName>`, with its service worker. */
export async function buildWebApp({ project, outputName, ...exportOptions }) {
  const outputDirectory = path.join(REPOSITORY_ROOT, "dist", outputName);
  // Built beside the target and then renamed, so that a running server never serves half a build.
  const stagingDirectory = `${outputDirectory}-staging`;
  await exportBundle({
    project,
    platform: "web",
    outputDirectory: stagingDirectory,
    ...exportOptions,
  });
  await generateSW({
    globDirectory: stagingDirectory,
    globPatterns: ["**/*.{html,js,css,ttf,woff2,png,ico,webmanifest}"],
    // The default ignores node_modules, which is part of the bundled fonts' paths.
    globIgnores: [],
    swDest: path.join(stagingDirectory, "service-worker.js"),
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: HASHED_FILE_PATTERN,
    navigateFallback: "index.html",
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: "production",
    sourcemap: false,
  });
  await rm(outputDirectory, { recursive: true, force: true });
  await rename(stagingDirectory, outputDirectory);
  return outputDirectory;
}
