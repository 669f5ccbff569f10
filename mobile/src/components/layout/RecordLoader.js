import { useApiQuery } from "../../hooks/useApiQuery";
import LoadingScreen from "./LoadingScreen";

/**
 * Calls `children(record)` with a freshly fetched record, so that an editor never starts from
 * stale values. Without an `id` there is nothing to fetch, and `record` is undefined.
 */
export default function RecordLoader({ methodName, id, title, children }) {
  const query = useApiQuery(methodName, id, {
    enabled: Boolean(id),
    refetchOnMount: "always",
    notifyOnChangeProps: ["data", "error", "isFetchedAfterMount"],
  });
  if (id && !(query.data && query.isFetchedAfterMount))
    return <LoadingScreen title={title} query={query} />;
  return children(query.data);
}
