import { useApiQuery } from "./useApiQuery";

/** The name of the record `id`, or `fallback` while it loads. Undefined without an id. */
export function useRecordName(methodName, id, fallback) {
  const query = useApiQuery(methodName, id, {
    enabled: Boolean(id),
    refetchInterval: false,
  });
  return id ? (query.data?.name ?? fallback) : undefined;
}

export function useFilterNames({ assigneeId, assetId }) {
  return {
    assigneeName: useRecordName("getMember", assigneeId, "One assignee"),
    assetName: useRecordName("getAsset", assetId, "One asset"),
  };
}
