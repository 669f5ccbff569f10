import noop from "lodash/noop";

import { SESSION_KEY } from "./storageKeys";

const SIGN_OUT_RETRY_INTERVAL_MS = 10_000;

/** What must run whether or not anyone is signed in. Returns a cleanup function. */
export function watchSession({ services, session, feedback }) {
  const { appLifecycle } = services;
  session.sendPendingSignOuts();
  const interval = setInterval(
    session.sendPendingSignOuts,
    SIGN_OUT_RETRY_INTERVAL_MS,
  );
  const stopWatchingStorage = appLifecycle.onStorageChange(SESSION_KEY, () =>
    session.adoptStoredSession().catch(noop),
  );
  const stopWatchingToken = session.store.subscribe((current, previous) => {
    if (current.token === previous.token) return;
    feedback.clearSessionFeedback();
    if (previous.token) services.clearPhotoCache?.().catch(noop);
  });

  return function stopWatchingSession() {
    clearInterval(interval);
    stopWatchingStorage();
    stopWatchingToken();
  };
}
