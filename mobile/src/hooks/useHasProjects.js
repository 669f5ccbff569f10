import { useApiQuery } from "./useApiQuery";
import { usePermission } from "./useSession";

/** Whether the organization has a project. Always false for a field worker, who cannot list them. */
export function useHasProjects() {
  const { data: firstPage } = useApiQuery(
    "listRecords",
    { resource: "projects", limit: 1 },
    { enabled: usePermission("manageWorkOrders"), refetchInterval: false },
  );
  return Boolean(firstPage?.items.length);
}
