import { formatAssetName } from "@townkeep/domain/format.js";

import { useApiQuery } from "./useApiQuery";

/**
 * The name of the record `id` that an order `field` refers to, or a generic one while it loads.
 * Undefined without an id, and for a field of another kind.
 */
export function useRecordName(field, id) {
  const isRecord = field?.kind === "record" && Boolean(id);
  const { data: record } = useApiQuery(
    "getRecord",
    { resource: field?.resource, id },
    { enabled: isRecord, refetchInterval: false },
  );
  if (!isRecord) return undefined;
  if (record?.tag) return formatAssetName(record);
  return record?.name ?? record?.title ?? `One ${field.label.toLowerCase()}`;
}
