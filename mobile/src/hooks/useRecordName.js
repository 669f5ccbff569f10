import { useApiQuery } from "./useApiQuery";

/** The name of the record `id` of an order field, or a stand-in while it loads. Undefined without an id. */
export function useRecordName({ resource, label }, id) {
  const { data: record } = useApiQuery(
    "getRecord",
    { resource, id },
    { enabled: Boolean(id), refetchInterval: false },
  );
  if (!id) return undefined;
  return record?.name ?? record?.title ?? `One ${label.toLowerCase()}`;
}
