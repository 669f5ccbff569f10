import noop from "lodash/noop";
import { createStore } from "zustand";

const WORKER_PATH = "/app/service-worker.js";
const RETRY_DELAY_MS = 5000;

/** `isPending` from the start of the worker's first installation until one has succeeded. */
export const appDownloadStore = createStore(() => ({ isPending: false }));

function isFirstInstallation(registration) {
  return (
    !registration.active &&
    Boolean(registration.installing?.scriptURL.endsWith(WORKER_PATH))
  );
}

/**
 * Registers the worker that stores the app's files, and calls `onRegistered(registration)`. A
 * browser drops a first installation that loses its connection, so that one is started again.
 */
export function registerServiceWorker(onRegistered) {
  const container = navigator.serviceWorker;
  const scheduleRetry = () => setTimeout(attemptRegistration, RETRY_DELAY_MS);

  function handleStateChange({ target: worker }) {
    if (!appDownloadStore.getState().isPending) return;
    if (worker.state === "redundant") scheduleRetry();
    if (worker.state === "activated")
      appDownloadStore.setState({ isPending: false });
  }

  async function attemptRegistration() {
    try {
      const registration = await container.register(WORKER_PATH);
      const isPending = isFirstInstallation(registration);
      appDownloadStore.setState({ isPending });
      if (isPending)
        registration.installing.addEventListener(
          "statechange",
          handleStateChange,
        );
      onRegistered(registration);
    } catch {
      // Otherwise the browser refuses workers, and the app runs without one.
      if (appDownloadStore.getState().isPending) scheduleRetry();
    }
  }

  // `register` would wait for an installation that an earlier page load has begun.
  container
    ?.getRegistrations()
    .then((registrations) => {
      appDownloadStore.setState({
        isPending: registrations.some(isFirstInstallation),
      });
      return attemptRegistration();
    })
    .catch(noop);
}
