import { registerRootComponent } from "expo";

import App from "./App";

/** Starts the app with the given services. */
export function registerApp(services) {
  registerRootComponent(function Root() {
    return <App services={services} />;
  });
}
