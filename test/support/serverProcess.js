/** Runs the production entry point and its commands as child processes. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { createApiClient } from "./apiClient.js";
import { createTemporaryDirectory } from "./temporaryDirectory.js";
import { waitUntil } from "./waitUntil.js";

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, "../../server");
const ULIMIT_BLOCK_BYTES = 512;

/** `cwd` defaults to an empty directory, so that a developer's own .env is never read. */
function spawnScript(
  scriptPath,
  { args = [], environment, cwd = createTemporaryDirectory(), maxFileBytes },
) {
  const limitPrefix = maxFileBytes
    ? [
        "sh",
        "-c",
        `ulimit -f ${maxFileBytes / ULIMIT_BLOCK_BYTES}; exec "$@"`,
        "sh",
      ]
    : [];
  const [command, ...commandArgs] = [
    ...limitPrefix,
    process.execPath,
    path.join(SERVER_DIRECTORY, scriptPath),
    ...args,
  ];
  const child = spawn(command, commandArgs, {
    cwd,
    env: { PATH: process.env.PATH, PORT: "0", ...environment },
  });
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (chunk) => (output.stdout += chunk));
  child.stderr.on("data", (chunk) => (output.stderr += chunk));
  const exit = once(child, "close").then(([exitCode]) => ({
    exitCode,
    ...output,
  }));
  return { child, output, exit };
}

/** Runs `server/<scriptPath>` to its end, and resolves to `{ exitCode, stdout, stderr }`. */
export function runServerScript(scriptPath, options = {}) {
  return spawnScript(scriptPath, options).exit;
}

/** Starts server/index.js. `stop(signal)` resolves like runServerScript. */
export async function startServerProcess({ environment, ...options } = {}) {
  const { child, output, exit } = spawnScript("index.js", {
    ...options,
    environment: { SIGN_UP: "open", TRUST_PROXY: "1", ...environment },
  });
  const [, port] = await waitUntil(() => {
    if (child.exitCode !== null)
      throw new Error(`The server exited at start: ${output.stderr}`);
    return output.stdout.match(/"port":(\d+),/);
  }, "the server to listen");
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    output,
    createClient: (token) => createApiClient(url, token),
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exit;
    },
  };
}
