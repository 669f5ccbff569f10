import { registerRootComponent } from "expo";

import App from "./App";
import { startRuntime } from "./src/store/startRuntime";

/** Starts the app with the given services. */
export function registerApp(services) {
  const runtime = startRuntime(services);
  registerRootComponent(function Root() {
    return <App runtime={runtime} />;
  });
}
