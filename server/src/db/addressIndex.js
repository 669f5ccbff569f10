/** Finds work orders and reports by address, through tags in their search indexes. */
import {
  listAddressKeys,
  listSearchKeyGroups,
} from "@townkeep/domain/addresses.js";

import { buildMatchParams, buildMatchSubquery } from "./searchIndex.js";

const toAddressTag = (keys) => ["address", keys];

/** One of the `tags` of indexRecord. */
export function buildAddressTag(address) {
  return toAddressTag(listAddressKeys(address));
}

/**
 * `{ from, condition, params }` for the organization's rows of `tableName` (aliased `r`) at
 * `address`. `tags` narrow the search within the index, as in buildMatchParams.
 */
export function buildAddressFilter(db, tableName, orgId, address, tags = []) {
  const keyGroups = listSearchKeyGroups(address);
  const addressTags = keyGroups.map(toAddressTag);
  return {
    // NOT INDEXED leaves only the lookup by seq.
    from: `${tableName} r NOT INDEXED`,
    condition:
      keyGroups.length > 0
        ? `r.seq IN (${buildMatchSubquery(tableName)}) AND matches_address(r.address, @address)`
        : "FALSE",
    params: {
      address,
      ...buildMatchParams(db, orgId, null, [...addressTags, ...tags]),
    },
  };
}
