import { registerRootComponent } from "expo";
import noop from "lodash/noop";

import App from "./App";
import { startRuntime } from "./src/store/startRuntime";

/** Starts the app with the given services. */
export function registerApp(services) {
  const runtime = startRuntime(services);
  // Reads storage while the fonts load. App awaits the same promise, and shows its error.
  runtime.restoreDeviceState().catch(noop);
  registerRootComponent(function Root() {
    return <App runtime={runtime} />;
  });
}
