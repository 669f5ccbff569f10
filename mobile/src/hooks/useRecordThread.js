import { useRuntime } from "../services/RuntimeContext";
import { getThreadQuery } from "../store/threadQueries";
import { buildRecordThread } from "../utils/threads";
import { useLiveQuery } from "./useApiQuery";
import { useOutboxItems } from "./workOrders/useWorkOrders";

/** Returns `{ query, thread }` for a report, asset or invoice. Until it loads, the thread holds only unsent comments. */
export function useRecordThread(filter) {
  const query = useLiveQuery(getThreadQuery(useRuntime().api, filter));
  const thread = buildRecordThread(filter, query.data ?? [], useOutboxItems());
  return { query, thread };
}
