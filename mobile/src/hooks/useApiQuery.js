import { useMemo } from "react";
import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";

import { useRuntime } from "../services/RuntimeContext";
import { REFRESH_INTERVAL_MS } from "../store/backgroundSync";

// A screen that is covered stops polling, and refetches when it is shown again.
function useLiveOptions() {
  return { subscribed: useIsFocused(), refetchInterval: REFRESH_INTERVAL_MS };
}

/** useQuery, kept current while its screen is shown. */
export function useLiveQuery(options) {
  return useQuery({ ...useLiveOptions(), ...options });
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
    ...options,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => page.items) ?? [],
    [query.data],
  );
  return { query, items };
}
