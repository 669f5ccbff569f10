import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell comes first because it needs a quarter less processor time.
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome.exe",
];

/** Playwright's launch options for the Chromium in CHROMIUM_PATH or on PATH. */
export function getChromiumLaunchOptions() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(
    (directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ||
    candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.",
    );
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
