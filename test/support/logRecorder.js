import pino from "pino";

/** A logger whose lines are parsed into `entries`. */
export function createLogRecorder() {
  const entries = [];
  const log = pino(
    { base: null },
    { write: (line) => entries.push(JSON.parse(line)) },
  );
  return { log, entries };
}
