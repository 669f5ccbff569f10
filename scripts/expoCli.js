import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, "..");
export const PUBLIC_DIRECTORY = path.join(REPOSITORY_ROOT, "mobile", "public");

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

// Expo then needs no network, sends no telemetry and does not announce itself on the LAN.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_METRO_LAZY: "1",
  BROWSER: "none",
};

const WEB_EXPORT_ENVIRONMENT = {
  TOWNKEEP_WEB_BASE_PATH: "/app",
  // With live bindings, Metro's `inlineRequires` leaves every default import evaluated at the start.
  EXPO_UNSTABLE_LIVE_BINDINGS: "0",
};

/**
 * Gives every project the page, manifest and icons that ship. Expo takes them only from a
 * directory inside the project, so each `command` gets a copy there. Returns the copy's path.
 */
function copyPublicFiles(projectRoot, command) {
  const directory = path.join(projectRoot, ".expo", `public-${command}`);
  rmSync(directory, { recursive: true, force: true });
  cpSync(PUBLIC_DIRECTORY, directory, { recursive: true });
  return directory;
}

/** Starts Expo's command line in the workspace `project`, and returns the child process. */
export function spawnExpo({
  project,
  args,
  environment,
  nodeOptions = [],
  stdio = "inherit",
}) {
  const projectRoot = path.join(REPOSITORY_ROOT, project);
  return spawn(process.execPath, [...nodeOptions, EXPO_CLI_PATH, ...args], {
    cwd: projectRoot,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_FOLDER: copyPublicFiles(projectRoot, args[0]),
      ...environment,
    },
    stdio,
  });
}

export async function exportBundle({
  project,
  platform,
  outputDirectory,
  minify = true,
  nodeOptions,
}) {
  // Readable JavaScript rather than Hermes bytecode, so that a bundle's contents can be checked.
  const args = [
    "export",
    "--platform",
    platform,
    "--output-dir",
    outputDirectory,
    "--no-bytecode",
    minify ? "--source-maps" : "--no-minify",
  ];
  const environment = platform === "web" ? WEB_EXPORT_ENVIRONMENT : {};
  const [exitCode] = await once(
    spawnExpo({
      project,
      args,
      environment,
      nodeOptions,
      stdio: ["ignore", "ignore", "inherit"],
    }),
    "exit",
  );
  if (exitCode !== 0)
    throw new Error(
      `expo export of ${project} for ${platform} exited with code ${exitCode}`,
    );
}
