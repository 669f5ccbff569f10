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

/** The stored list `name` (a key of SEARCHES) as `{ query, items }`. */
export function usePickList(name, { enabled = true } = {}) {
  const query = useLiveQuery({
    ...getPickListQuery(useRuntime().api, name),
    enabled,
  });
  return { query, items: query.data?.items ?? [] };
}

/** usePickList, filtered by `searchText`. The server is searched only when the list is too long to store whole. */
export function usePickListSearch(name, searchText) {
  const { methodName, getText } = SEARCHES[name];
  const { query, items } = usePickList(name);
  const isPartial = Boolean(query.data?.nextCursor);
  const search = useApiQuery(
    methodName,
    { q: searchText },
    { enabled: isPartial && Boolean(searchText) },
  );

  if (!searchText) return { query, items };
  return {
    query,
    items:
      search.data?.items ??
      items.filter((item) => containsSearchText(getText(item), searchText)),
  };
}
