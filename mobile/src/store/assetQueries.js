/** The assets that a field worker's device keeps, and the server's answers to their offline writes. */
import orderBy from "lodash/orderBy";
import unionBy from "lodash/unionBy";

const KEPT_ASSETS_MAX_AGE_MS = 15 * 60_000;

export const KEPT_ASSETS_KEY = ["keptAssets"];

// The key under which useApiQuery reads it.
const getAssetKey = (id) => ["getAsset", id];

export function getKeptAssetsQuery(api) {
  return {
    queryKey: KEPT_ASSETS_KEY,
    queryFn: async () => (await api.listAssetsAroundMyOrders()).items,
  };
}

/** The list is large, so unlike other queries it is not fetched again after every write. */
export async function prefetchKeptAssets({ api, queryClient }, hasNewPlaces) {
  const fetchedAtMs =
    queryClient.getQueryState(KEPT_ASSETS_KEY)?.dataUpdatedAt ?? 0;
  // Marked as outdated first, so that a fetch that fails is repeated by the next sync.
  if (hasNewPlaces)
    queryClient.setQueryData(KEPT_ASSETS_KEY, (assets) => assets, {
      updatedAt: 1,
    });
  if (hasNewPlaces || Date.now() - fetchedAtMs > KEPT_ASSETS_MAX_AGE_MS)
    await queryClient.fetchQuery({ ...getKeptAssetsQuery(api), staleTime: 0 });
}

export function clearKeptAssets(queryClient) {
  queryClient.setQueryData(KEPT_ASSETS_KEY, (assets) => assets && [], {
    updatedAt: 1,
  });
}

/** Latest first. Of two ratings with one time, the later in `ratings` wins, as on the server. */
export function sortRatings(ratings) {
  return orderBy([...ratings].reverse(), "at", "desc");
}

/** `asset` with `newRatings`, oldest first, among its own, and the condition that follows. */
export function addRatings(asset, newRatings) {
  if (newRatings.length === 0) return asset;
  const conditionRatings = orderBy(
    unionBy(sortRatings(newRatings), asset.conditionRatings, "id"),
    "at",
    "desc",
  );
  return {
    ...asset,
    conditionRatings,
    condition: conditionRatings[0].condition,
  };
}

function updateKeptAssets(queryClient, updateAssets) {
  queryClient.setQueryData(
    KEPT_ASSETS_KEY,
    (assets) => assets && updateAssets(assets),
    { updatedAt: queryClient.getQueryState(KEPT_ASSETS_KEY)?.dataUpdatedAt },
  );
}

export function cacheAcceptedAsset(queryClient, asset) {
  queryClient.setQueryData(getAssetKey(asset.id), asset);
  updateKeptAssets(queryClient, (assets) => unionBy([asset], assets, "id"));
}

export function cacheAcceptedRating(queryClient, rating) {
  const rateAsset = (asset) =>
    asset?.id === rating.assetId ? addRatings(asset, [rating]) : asset;
  queryClient.setQueryData(getAssetKey(rating.assetId), rateAsset);
  updateKeptAssets(queryClient, (assets) => assets.map(rateAsset));
}
