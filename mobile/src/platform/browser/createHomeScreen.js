import { createStore } from "zustand";

function matchesMedia(query) {
  return window.matchMedia(query).matches;
}

/** The `homeScreen` service, or undefined on a desktop and in the installed app. */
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
