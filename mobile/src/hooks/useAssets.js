/** Assets from the server or the device's copy, with the outbox laid over them. */
import { useMemo } from "react";
import { useQuery } from "@tanstack/react-query";
import { canUseAssets } from "@townkeep/domain/assetClasses.js";
import { containsSearchText } from "@townkeep/domain/searchText.js";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import unionBy from "lodash/unionBy";

import { useRuntime } from "../services/RuntimeContext";
import { addRatings, getKeptAssetsQuery } from "../store/assetQueries";
import { overlayRecords } from "../store/outbox/overlay";
import { sortByDistance } from "../utils/workOrders/sortByDistance";
import { useApiQuery } from "./useApiQuery";
import { useDebouncedValue } from "./useDebouncedValue";
import { usePickList } from "./usePickList";
import { useSession } from "./useSession";
import { useOutboxItems } from "./workOrders/useWorkOrders";

const MAX_FOUND_ASSETS = 100;

export function useCanUseAssets() {
  const { member, organization } = useSession();
  return canUseAssets(member, organization);
}

/** The class `id`, or undefined without an id and while the classes load. */
export function useAssetClass(id) {
  const { items } = usePickList("assetClasses", { enabled: Boolean(id) });
  return items.find((assetClass) => assetClass.id === id);
}

// The background sync fetches this query.
function useKeptAssetsQuery() {
  return useQuery({ ...getKeptAssetsQuery(useRuntime().api), enabled: false });
}

function overlayAssets(assets, outboxItems, isListed) {
  const unsentRatingsByAssetId = groupBy(
    overlayRecords([], outboxItems, { recordType: "conditionRating" }).records,
    "assetId",
  );
  const { records, rejectedRecords } = overlayRecords(assets, outboxItems, {
    recordType: "asset",
    isListed,
  });
  return [...records, ...rejectedRecords].map((asset) =>
    addRatings(asset, unsentRatingsByAssetId[asset.id] ?? []),
  );
}

/** Returns `{ query, asset }`. */
export function useAsset(id) {
  const outboxItems = useOutboxItems();
  const isUnsent = outboxItems.some((item) => item.recordId === id);
  const query = useApiQuery("getAsset", id, {
    enabled: Boolean(id) && !isUnsent,
  });
  const keptAssets = useKeptAssetsQuery().data;
  const asset = useMemo(() => {
    const hasId = (candidate) => candidate.id === id;
    const storedAsset = query.data ?? keptAssets?.find(hasId);
    return overlayAssets(
      storedAsset ? [storedAsset] : [],
      outboxItems,
      hasId,
    )[0];
  }, [id, query.data, keptAssets, outboxItems]);
  return { query, asset };
}

function matchesSearch({ name, tag, address, attributes = {} }, searchText) {
  const text = [name, tag, address, ...Object.values(attributes)].join(" ");
  return searchText
    .split(/\s+/)
    .every((word) => containsSearchText(text, word));
}

/**
 * The assets that match `searchText`, or else those around `position`, as `{ query, items }`. An
 * exact tag comes first, then the nearest. The device's own assets are listed with no signal too.
 */
export function useFoundAssets({ searchText = "", position }) {
  const outboxItems = useOutboxItems();
  const keptAssets = useKeptAssetsQuery().data;
  const isNearbyQuery = Boolean(position) && !searchText;
  const query = useApiQuery(
    isNearbyQuery ? "listNearbyAssets" : "listAssets",
    isNearbyQuery ? position : { q: searchText },
  );

  const items = useMemo(() => {
    const isListed = (asset) => matchesSearch(asset, searchText);
    const storedAssets = unionBy(
      query.data?.items,
      keptAssets?.filter(isListed),
      "id",
    );
    const assets = overlayAssets(storedAssets, outboxItems, isListed);
    return sortBy(
      position
        ? sortByDistance(assets, position)
        : sortBy(assets, ({ name }) => name.toLowerCase()),
      ({ tag }) => tag?.toLowerCase() !== searchText.toLowerCase(),
    ).slice(0, MAX_FOUND_ASSETS);
  }, [query.data, keptAssets, outboxItems, searchText, position]);
  return { query, items };
}

/** The asset that already has `tag`, as far as this device can tell. */
export function useAssetWithTag(tag) {
  const trimmedTag = tag.trim().toLowerCase();
  const { items } = useFoundAssets({
    searchText: useDebouncedValue(trimmedTag),
  });
  return items.find((asset) => asset.tag?.toLowerCase() === trimmedTag);
}
