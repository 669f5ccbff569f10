import { createStore } from "zustand";

function matchesMedia(query) {
  return window.matchMedia(query).matches;
}

/**
 * Undefined on a desktop and in the installed app. Otherwise `isApple`, and a `store` of
 * `{ isAdded, showInstallPrompt }`, where the function is null unless the browser has a prompt.
 */
export function createHomeScreen() {
  if (
    !matchesMedia("(pointer: coarse)") ||
    matchesMedia("(display-mode: standalone)")
  )
    return undefined;

  const store = createStore(() => ({
    showInstallPrompt: null,
    isAdded: false,
  }));
  // Only Chromium has these events, and each of its prompts can be shown once.
  window.addEventListener("beforeinstallprompt", (event) => {
    event.preventDefault();
    store.setState({
      showInstallPrompt() {
        store.setState({ showInstallPrompt: null });
        return event.prompt();
      },
    });
  });
  window.addEventListener("appinstalled", () =>
    store.setState({ isAdded: true }),
  );
  // An iPad calls itself a Macintosh.
  return { store, isApple: /iPhone|iPad|Macintosh/.test(navigator.userAgent) };
}
