import { useQuery } from "@tanstack/react-query";

import { useRuntime } from "../services/RuntimeContext";
import { getFeatureUsageQuery } from "../store/offlineQueries";

const NO_USAGE = {};

/**
 * Which optional features the organization uses, such as `{ projects: true }`. A screen shows the
 * controls of those, and lists the others in its `moreActions`. Every sync and write refreshes it.
 */
export function useFeatureUsage() {
  const query = useQuery({
    ...getFeatureUsageQuery(useRuntime().api),
    staleTime: Infinity,
  });
  return query.data ?? NO_USAGE;
}
