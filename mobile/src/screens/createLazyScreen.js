import { lazy, useState } from "react";

import { loadAllTimeZones } from "../store/loadTimeZones";

let loadedScreens = null;

/** The screen that lazyScreens.js exports as `exportName`, loaded on its first render. */
export function createLazyScreen(exportName) {
  const SuspendingScreen = lazy(async () => {
    // The organization's form lists every zone, and an invoice keeps the zone of its issue.
    [loadedScreens] = await Promise.all([
      import("./lazyScreens"),
      loadAllTimeZones(),
    ]);
    return { default: loadedScreens[exportName] };
  });

  return function LazyScreen(props) {
    // lazy() suspends once even when the script is loaded, and React then shows the fallback for 300 ms.
    const [Screen] = useState(
      () => loadedScreens?.[exportName] ?? SuspendingScreen,
    );
    return <Screen {...props} />;
  };
}
