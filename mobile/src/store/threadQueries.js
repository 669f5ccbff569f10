/** The threads of reports, assets and invoices. A work order's thread is part of its detail. */
import { getThreadFilter } from "@townkeep/domain/comments.js";

import { fetchAllPages } from "../api/fetchAllPages";

const getThreadKey = (filter) => ["thread", filter];

export function getThreadQuery(api, filter) {
  return {
    queryKey: getThreadKey(filter),
    queryFn: async () => (await fetchAllPages(api.listComments, filter)).items,
  };
}

/** Stores the server's `record` for the outbox `item`. A deletion has no record. */
export function cacheComment(queryClient, record, item) {
  if (item.workOrderId) return;
  const keptRecords = record && !record.deleted ? [record] : [];
  queryClient.setQueryData(
    getThreadKey(getThreadFilter(item.preview)),
    (comments) =>
      comments && [
        ...comments.filter(({ id }) => id !== item.recordId),
        ...keptRecords,
      ],
  );
}
