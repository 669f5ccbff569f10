import { useApiQuery } from "./useApiQuery";
import { usePermission } from "./useSession";

/** Whether the organization has a record in the list `resource`. Always false for a field worker. */
export function useHasRecords(resource) {
  const { data: firstPage } = useApiQuery(
    "listRecords",
    { resource, limit: 1 },
    { enabled: usePermission("manageWorkOrders"), refetchInterval: false },
  );
  return Boolean(firstPage?.items.length);
}
