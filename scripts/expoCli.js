import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, "..");

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

// Expo then needs no network, sends no telemetry and does not announce itself on the LAN.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_METRO_LAZY: "1",
  BROWSER: "none",
};

/** Starts Expo's command line in the workspace `project`, and returns the child process. */
export function spawnExpo({ project, args, environment, stdio = "inherit" }) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: path.join(REPOSITORY_ROOT, project),
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio,
  });
}

export async function exportBundle({ project, platform, outputDirectory }) {
  // Readable JavaScript rather than Hermes bytecode, so that a bundle's contents can be checked.
  const args = [
    "export",
    "--platform",
    platform,
    "--output-dir",
    outputDirectory,
    "--no-bytecode",
    "--source-maps",
  ];
  const environment =
    platform === "web" ? { TOWNKEEP_WEB_BASE_PATH: "/app" } : {};
  const [exitCode] = await once(
    spawnExpo({
      project,
      args,
      environment,
      stdio: ["ignore", "ignore", "inherit"],
    }),
    "exit",
  );
  if (exitCode !== 0)
    throw new Error(
      `expo export of ${project} for ${platform} exited with code ${exitCode}`,
    );
}
