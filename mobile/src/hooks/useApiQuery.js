import { startTransition, useEffect, useMemo, useState } from "react";
import { useNavigation } from "@react-navigation/native";
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";

import { useRuntime } from "../services/RuntimeContext";
import { REFRESH_INTERVAL_MS } from "../store/backgroundSync";
import { scheduleAfterPaint } from "../utils/scheduleAfterPaint";

const PAGES_PER_REFRESH_INTERVAL = 4;

// useIsFocused would re-render the covered screen before the new one could be painted.
function useDeferredIsFocused() {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(navigation.isFocused);
  useEffect(() => {
    // Setting the same value would still render a component whose query has begun to fetch.
    function updateFocus() {
      if (navigation.isFocused() !== isFocused)
        startTransition(() => setIsFocused(!isFocused));
    }
    updateFocus();
    return navigation.addListener(isFocused ? "blur" : "focus", updateFocus);
  }, [navigation, isFocused]);
  return isFocused;
}

// A screen that is covered stops polling, and refetches when it is shown again.
function useLiveOptions() {
  return {
    subscribed: useDeferredIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
  };
}

// Replaces `refetchOnMount`, whose requests would be sent, and answered, before the screen is painted.
function useRefetchAfterPaint(queryKey, isActive) {
  const { queryClient } = useRuntime();
  const queryHash = hashKey(queryKey);
  useEffect(() => {
    const predicate = (query) => query.queryHash === queryHash;
    if (!isActive || queryClient.isFetching({ predicate })) return undefined;
    return scheduleAfterPaint(() =>
      queryClient.refetchQueries({
        predicate,
        stale: true,
        fetchStatus: "idle",
      }),
    );
  }, [queryClient, queryHash, isActive]);
}

/** useQuery, kept current while its screen is shown. */
export function useLiveQuery(options) {
  const liveOptions = useLiveOptions();
  const query = useQuery({ ...liveOptions, refetchOnMount: false, ...options });
  useRefetchAfterPaint(
    options.queryKey,
    liveOptions.subscribed && query.isEnabled,
  );
  return query;
}

/** Calls `api[methodName](argument)` under the key `[methodName, argument]`. */
export function useApiQuery(methodName, argument, options) {
  const { api } = useRuntime();
  return useLiveQuery({
    queryKey: [methodName, argument],
    queryFn: () => api[methodName](argument),
    ...options,
  });
}

// A refetch requests every loaded page again, so a long list refreshes proportionally less often.
function getListRefreshIntervalMs({ state }) {
  const pageCount = state.data?.pages.length ?? 1;
  return (
    Math.ceil(pageCount / PAGES_PER_REFRESH_INTERVAL) * REFRESH_INTERVAL_MS
  );
}

function shouldRefetchListOnReturn({ state }) {
  return (
    state.isInvalidated || state.data.pages.length <= PAGES_PER_REFRESH_INTERVAL
  );
}

/** An endless list. Returns `{ query, items }`; the previous rows stay while new filters load. */
export function usePagedQuery(methodName, filters = {}, options = {}) {
  const { api } = useRuntime();
  const query = useInfiniteQuery({
    ...useLiveOptions(),
    queryKey: [methodName, "pages", filters],
    queryFn: ({ pageParam }) =>
      api[methodName]({ ...filters, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    refetchInterval: getListRefreshIntervalMs,
    refetchOnMount: shouldRefetchListOnReturn,
    ...options,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => page.items) ?? [],
    [query.data],
  );
  return { query, items };
}
