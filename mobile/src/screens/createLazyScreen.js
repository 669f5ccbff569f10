import { lazy } from "react";

/** The screen that lazyScreens.js exports as `exportName`, loaded on its first render. */
export function createLazyScreen(exportName) {
  return lazy(async () => {
    const screens = await import("./lazyScreens");
    return { default: screens[exportName] };
  });
}
