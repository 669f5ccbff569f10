import noop from "lodash/noop";

import { onForeground } from "../shared/onForeground";
import { createHomeScreen } from "./createHomeScreen";
import { runAfterPaint } from "./runAfterPaint";
import { appDownloadStore, registerServiceWorker } from "./serviceWorker";

const UPDATE_CHECK_INTERVAL_MS = 15 * 60_000;

// Browsers check only when a page loads, and this page can stay open for days.
function checkForUpdate() {
  navigator.serviceWorker
    ?.getRegistration("/app/")
    .then((registration) => registration?.update())
    .catch(noop);
}

export const appLifecycle = {
  onForeground,
  runAfterPaint,
  appDownloadStore,
  homeScreen: createHomeScreen(),

  onStorageChange(key, listener) {
    // `event.key` is null when the whole storage was cleared.
    const handleStorage = (event) =>
      [key, null].includes(event.key) && listener();
    window.addEventListener("storage", handleStorage);
    return () => window.removeEventListener("storage", handleStorage);
  },

  preventExit() {
    const handleUnload = (event) => event.preventDefault();
    window.addEventListener("beforeunload", handleUnload);
    return () => window.removeEventListener("beforeunload", handleUnload);
  },

  /** Without it, a browser that is short of space may delete the outbox. A refusal changes nothing. */
  requestPersistentStorage() {
    navigator.storage?.persist?.().catch(noop);
  },

  /** Reloads unless the browser's own error page would replace the app. Resolves to whether it did. */
  async reloadIfReachable() {
    const response = await fetch("/app/").catch(noop);
    if (!response?.ok) return false;
    window.location.reload();
    return true;
  },

  /**
   * Registers the service workers. A new one waits until the user agrees to reload, because the
   * open page may still need the previous release's script chunks.
   */
  onUpdateReady(listener) {
    function notifyUpdateReady(worker) {
      listener(function applyUpdate() {
        if (worker.state !== "installed") window.location.reload();
        navigator.serviceWorker.addEventListener(
          "controllerchange",
          () => window.location.reload(),
          { once: true },
        );
        worker.postMessage({ type: "SKIP_WAITING" });
      });
    }

    function watchRegistration(registration) {
      function notifyIfWaiting() {
        if (registration.waiting && registration.active)
          notifyUpdateReady(registration.waiting);
      }
      const watchInstallation = () =>
        registration.installing?.addEventListener(
          "statechange",
          notifyIfWaiting,
        );
      notifyIfWaiting();
      watchInstallation();
      registration.addEventListener("updatefound", watchInstallation);
    }

    registerServiceWorker(watchRegistration);
    navigator.serviceWorker
      ?.register("/app/redirect-worker.js", { scope: "/" })
      .catch(noop);
    const interval = setInterval(checkForUpdate, UPDATE_CHECK_INTERVAL_MS);
    const removeForegroundListener = onForeground(checkForUpdate);
    return () => {
      clearInterval(interval);
      removeForegroundListener();
    };
  },
};
