import { DESTINATIONS } from "./destinations";

const PRELOAD_DELAY_MS = 500;
const PRELOAD_INTERVAL_MS = 50;

/**
 * Evaluates the modules of each screen that has a `getComponent`, one screen in each task, so that
 * neither the first screen nor a tap waits for them. Returns a cleanup function.
 */
export function preloadScreens() {
  const timeouts = DESTINATIONS.filter(({ getComponent }) => getComponent).map(
    ({ getComponent }, index) =>
      setTimeout(getComponent, PRELOAD_DELAY_MS + index * PRELOAD_INTERVAL_MS),
  );
  return () => timeouts.forEach((timeout) => clearTimeout(timeout));
}
