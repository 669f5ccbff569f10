import noop from "lodash/noop";

import { showBackgroundMessages } from "./backgroundTask";
import {
  ASSIGNED_ORDERS_KEY,
  getPickListQuery,
  prefetchFieldAssets,
  prefetchOfflineQueries,
} from "./offlineQueries";

/** Short enough that open screens show other people's changes within half a minute. */
export const REFRESH_INTERVAL_MS = 25_000;

/** Refreshes the profile and everything that must be available offline. Rejects without a connection. */
export async function refreshOfflineData(runtime) {
  const { session, offlineCache, photoCopies, memberState, clock } = runtime;
  const previousOrganization = session.store.getState().organization;
  await session.refreshProfile();
  const { member, organization } = session.store.getState();
  if (!member) return;
  // The list is empty while `fieldCanCreateOrders` is off.
  if (
    organization.fieldCanCreateOrders &&
    !previousOrganization?.fieldCanCreateOrders
  )
    runtime.queryClient.invalidateQueries(
      getPickListQuery(runtime.api, "coworkers"),
    );
  const previousOrders = runtime.queryClient.getQueryData(ASSIGNED_ORDERS_KEY);
  await prefetchOfflineQueries(runtime, member)
    .then(() => prefetchFieldAssets(runtime, previousOrders))
    .finally(offlineCache.reconcile);
  await memberState.setValue("lastSyncedAt", clock.now());
  await photoCopies.refresh();
}

/** Sends and receives now. A failure shows in the sync strip, and the next call tries again. */
export function synchronize(runtime) {
  return Promise.all([
    runtime.memberState.refresh().catch(noop),
    runtime.outbox.flush(),
    refreshOfflineData(runtime).catch(noop),
  ]);
}

/** Synchronizes now, on a timer, on reconnection and in the foreground. Returns a cleanup function. */
export function startBackgroundSync(runtime) {
  const { services, session, queryClient, connectionStore } = runtime;

  function handleResume() {
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    synchronize(runtime);
  }

  function handleForeground() {
    showBackgroundMessages(runtime).catch(noop);
    handleResume();
  }

  let wasConnected = true;
  function handleConnectivityHint(isConnected) {
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    if (isConnected) {
      handleResume();
    } else {
      connectionStore.setState({ isOffline: true });
    }
  }

  showBackgroundMessages(runtime).catch(noop);
  synchronize(runtime);
  const interval = setInterval(() => synchronize(runtime), REFRESH_INTERVAL_MS);
  const stopWatchingNetwork = services.network.subscribe(
    session.store.getState().serverUrl,
    handleConnectivityHint,
  );
  const stopWatchingForeground =
    services.appLifecycle.onForeground(handleForeground);

  return function stopBackgroundSync() {
    clearInterval(interval);
    stopWatchingNetwork();
    stopWatchingForeground();
  };
}
