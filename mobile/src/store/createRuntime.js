import { QueryClient } from "@tanstack/react-query";
import { formatCount } from "@townkeep/domain/format.js";
import { createStore } from "zustand";

import { describeSupersededFields } from "../utils/edits/fieldLabels";
import { cacheAcceptedResults } from "./cacheAcceptedResults";
import { createFeedback } from "./feedback";
import { createMemberState } from "./memberState";
import { createOfflineCache, createPriorityStorage } from "./offlineCache";
import { createAcceptedItems } from "./outbox/acceptedItems";
import { createOutbox } from "./outbox/createOutbox";
import { getRecordType } from "./outbox/recordTypes";
import { listSupersededFields } from "./outbox/rejections";
import { isCreateItem } from "./outbox/sendOrder";
import { createPhotoCopies } from "./photoCopies";
import { removeUnusedPhotos } from "./removeUnusedPhotos";
import { createServerClock } from "./serverClock";
import { createSession, createSessionStore } from "./session";
import { createTimer } from "./timer";

const SESSION_ENDING_CODES = ["unauthenticated", "inactive"];

// The connectivity flag is only a hint, so requests are always tried and fail fast.
const QUERY_DEFAULTS = {
  queries: {
    networkMode: "always",
    retry: false,
    staleTime: 2000,
    // A refetch that changes nothing renders nothing. Automatic tracking would miss a property
    // that a screen first reads in a deferred render. A query that needs another must name it.
    notifyOnChangeProps: [
      "data",
      "error",
      "errorUpdateCount",
      "isFetched",
      "isFetchingNextPage",
      "isPlaceholderData",
    ],
  },
};

/** Builds the API and every store from the platform's services. It starts no timers. */
export function createRuntime(services) {
  const queryClient = new QueryClient({ defaultOptions: QUERY_DEFAULTS });
  const offlineCache = createOfflineCache({ ...services, queryClient });
  const clock = createServerClock(services.storage);
  const acceptedItems = createAcceptedItems(services, clock);
  // The cache can be fetched again, so it gives way before the copies of accepted work do.
  const storage = createPriorityStorage(
    createPriorityStorage(services.storage, offlineCache),
    acceptedItems,
  );
  const feedback = createFeedback();
  const memberState = createMemberState(storage);
  const sessionStore = createSessionStore(services.defaultServerUrl);
  const connectionStore = createStore(() => ({ isOffline: false }));

  const api = services.createApi({
    getCredentials: sessionStore.getState,
    onExchange({ token, error, serverTime, sentAtMs }) {
      connectionStore.setState({ isOffline: Boolean(error?.isNetworkError) });
      if (serverTime) clock.synchronize(serverTime, sentAtMs);
      if (token && SESSION_ENDING_CODES.includes(error?.code))
        session.handleUnauthorized(token, error);
    },
  });

  const outbox = createOutbox({
    services,
    storage,
    acceptedItems,
    api,
    clock,
    async onAccepted(results) {
      for (const { item, record } of results) {
        if (isCreateItem(item))
          getRecordType(item).announceCreation?.(feedback, record);
        const fieldNames = listSupersededFields(
          { item, record },
          outbox.store.getState().items,
        );
        if (fieldNames.length > 0) {
          feedback.showToast(describeSupersededFields(fieldNames), {
            isPersistent: true,
          });
        }
      }
      await cacheAcceptedResults(queryClient, results);
      await offlineCache.save();
    },
    onItemsRecovered: (itemCount) =>
      feedback.showToast(
        `The server was restored from a backup, so this device is sending ${formatCount(itemCount, "item")} of your work again.`,
        { isPersistent: true },
      ),
    onItemsSent: () => queryClient.invalidateQueries(),
  });

  const photoCopies = createPhotoCopies({ services, api, queryClient });

  const memberData = {
    load: ({ member, organization, serverUrl }) =>
      Promise.all([
        offlineCache.load(member.id),
        photoCopies.setOwner(member.id),
        memberState.load(member.id),
        outbox.setOwner({ member, organization, serverUrl }),
      ]),

    async clear() {
      memberState.unload();
      photoCopies.setOwner(null);
      await Promise.all([outbox.setOwner(null), offlineCache.clear()]);
      await removeUnusedPhotos(services);
    },
  };
  const session = createSession({
    store: sessionStore,
    api,
    storage,
    memberData,
  });
  const timer = createTimer({ memberState, clock, confirm: feedback.confirm });

  return {
    services: { ...services, photoStore: acceptedItems.priorityPhotoStore },
    api,
    clock,
    queryClient,
    offlineCache,
    photoCopies,
    connectionStore,
    session,
    outbox,
    memberState,
    timer,
    feedback,
  };
}
