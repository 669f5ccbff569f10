import { containsSearchText } from "@townkeep/domain/searchText.js";

import { useRuntime } from "../services/RuntimeContext";
import { getPickListQuery } from "../store/offlineQueries";
import { useApiQuery, useLiveQuery } from "./useApiQuery";

const SEARCHES = {
  equipment: {
    methodName: "listEquipment",
    getText: (item) => `${item.name} ${item.identifier}`,
  },
  members: { methodName: "listMembers", getText: (member) => member.name },
  coworkers: { methodName: "listCoworkers", getText: ({ name }) => name },
  workTypes: { methodName: "listWorkTypes", getText: ({ name }) => name },
  crews: { methodName: "listCrews", getText: ({ name }) => name },
  assetClasses: { methodName: "listAssetClasses", getText: ({ name }) => name },
  stockItems: { methodName: "listStockItems", getText: ({ name }) => name },
  materials: {
    methodName: "listMaterials",
    getText: (material) => material.desc,
  },
};

/**
 * The stored list `name` (a key of SEARCHES) as `{ query, items }`, filtered
 * by `searchText`. The server is searched only when the list is too long to store whole.
 */
export function usePickList(name, { searchText = "", enabled = true } = {}) {
  const { methodName, getText } = SEARCHES[name];
  const query = useLiveQuery({
    ...getPickListQuery(useRuntime().api, name),
    enabled,
  });
  const isPartial = Boolean(query.data?.nextCursor);
  const search = useApiQuery(
    methodName,
    { q: searchText },
    { enabled: isPartial && Boolean(searchText) },
  );

  const storedItems = query.data?.items ?? [];
  if (!searchText) return { query, items: storedItems };
  return {
    query,
    items:
      search.data?.items ??
      storedItems.filter((item) =>
        containsSearchText(getText(item), searchText),
      ),
  };
}
