import { StyleSheet } from "react-native";
import { formatCount, formatNumber } from "@townkeep/domain/format.js";
import sumBy from "lodash/sumBy";

import { sizes } from "../../constants/spacing";
import { useApiQuery } from "../../hooks/useApiQuery";
import { getStreetBounds, mergeBounds } from "../../utils/mapBounds";
import Button from "../ui/Button";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

const WHOLE_WORLD = { bbox: "-180,-90,180,90", zoom: 0 };

/** How many records `viewportQuery` found, and how many lie outside. Calls `onShowAll(bounds)`. */
export default function MapCounts({
  layer,
  filters,
  viewportQuery,
  onShowAll,
}) {
  const worldQuery = useApiQuery(
    layer.clustersMethodName,
    { ...filters, ...WHOLE_WORLD },
    { enabled: Boolean(viewportQuery.data) },
  );
  const allClusters = worldQuery.data?.items ?? [];
  const visibleCount = sumBy(viewportQuery.data?.items, "count");
  const outsideCount = sumBy(allClusters, "count") - visibleCount;

  function handleShowAll() {
    onShowAll(
      mergeBounds(
        allClusters.map(
          (cluster) => cluster.bounds ?? getStreetBounds(cluster),
        ),
      ),
    );
  }

  return (
    <Row spread wrap style={styles.row}>
      <Typography variant="caption" aria-live="polite">
        {viewportQuery.data
          ? `${formatCount(visibleCount, layer.noun)} in view`
          : " "}
      </Typography>
      {viewportQuery.isSuccess &&
        !viewportQuery.isPlaceholderData &&
        outsideCount > 0 && (
          <Button
            label={`Show ${formatNumber(outsideCount)} outside`}
            icon="expand-outline"
            variant="link"
            onPress={handleShowAll}
          />
        )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // As tall without the button as with it: a resized map would report a new viewport.
  row: { minHeight: sizes.touchTarget, flexShrink: 0, alignContent: "center" },
});
