import { useEffect, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { keepPreviousData } from "@tanstack/react-query";
import { formatCount } from "@townkeep/domain/format.js";
import { formatBbox, getBoundsDiagonalMeters } from "@townkeep/domain/geo.js";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "../../constants/spacing";
import { useApiQuery, usePagedQuery } from "../../hooks/useApiQuery";
import { padBounds } from "../../utils/mapBounds";
import { useContentStyle } from "../layout/useContentStyle";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import QueryStatus from "../ui/QueryStatus";
import Sheet from "../ui/Sheet";
import Stack from "../ui/Stack";
import MapCounts from "./MapCounts";
import MapPanel from "./MapPanel";

// Zooming cannot separate pins that are closer than this.
const MIN_PIN_SEPARATION_METERS = 20;
const MAX_USEFUL_ZOOM = 19;

function ClusterSheet({ cluster, layer, filters, onOpen, onClose }) {
  const { listMethodName, noun, CardComponent } = layer;
  const { query, items } = usePagedQuery(listMethodName, {
    ...filters,
    bbox: formatBbox(cluster.bounds),
  });

  function handleOpen(item) {
    onClose();
    onOpen(item);
  }

  return (
    <Sheet
      title={`${formatCount(cluster.count, noun)} here`}
      icon="location"
      onClose={onClose}
    >
      {!query.data && <QueryStatus query={query} />}
      {items.map((item) => (
        <CardComponent
          key={item.id}
          item={item}
          onPress={() => handleOpen(item)}
        />
      ))}
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="tinted"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Sheet>
  );
}

/**
 * A list's records as pins, clustered by the server under the same `filters`.
 * `layer` is `{ clustersMethodName, listMethodName, noun, CardComponent }`. `onAreaChange` receives
 * the `bbox` in view, and null when there is no map.
 */
export default function ClusterMap({
  layer,
  filters,
  header,
  onOpen,
  onAreaChange,
}) {
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const [viewport, setViewport] = useState(null);
  const [bounds, setBounds] = useState();
  const [listedCluster, setListedCluster] = useState(null);
  const bbox = viewport && formatBbox(viewport.bounds);

  useEffect(() => {
    onAreaChange(bbox);
    return () => onAreaChange(null);
  }, [bbox, onAreaChange]);

  const viewportQuery = viewport && {
    ...filters,
    bbox,
    zoom: Math.floor(viewport.zoom),
  };
  const query = useApiQuery(layer.clustersMethodName, viewportQuery, {
    enabled: Boolean(viewport),
    placeholderData: keepPreviousData,
  });
  const clusters = query.data?.items ?? [];

  function handleMarkerPress(cluster) {
    if (cluster.count === 1) {
      onOpen(cluster);
    } else if (
      getBoundsDiagonalMeters(cluster.bounds) < MIN_PIN_SEPARATION_METERS ||
      viewport.zoom >= MAX_USEFUL_ZOOM
    ) {
      setListedCluster(cluster);
    } else {
      setBounds(padBounds(cluster.bounds));
    }
  }

  const markers = clusters.map((cluster) => ({
    key: cluster.id ?? `${cluster.lat},${cluster.lng},${cluster.count}`,
    lat: cluster.lat,
    lng: cluster.lng,
    count: cluster.count,
    label: cluster.label ?? formatCount(cluster.count, layer.noun),
    onPress: () => handleMarkerPress(cluster),
  }));

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        contentStyle,
        styles.content,
        { paddingBottom: insets.bottom + space.md },
      ]}
    >
      <Stack gap="sm">{header}</Stack>
      {query.error && (
        <Banner
          tone="amber"
          message={query.error.message}
          action={{ label: "Try again", onPress: query.refetch }}
        />
      )}
      <MapPanel
        bounds={bounds}
        markers={markers}
        onViewportChange={setViewport}
      />
      <MapCounts
        layer={layer}
        filters={filters}
        viewportQuery={query}
        onShowAll={(allBounds) => setBounds(padBounds(allBounds))}
      />
      {listedCluster && (
        <ClusterSheet
          cluster={listedCluster}
          layer={layer}
          filters={filters}
          onOpen={onOpen}
          onClose={() => setListedCluster(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The map fills the screen, and a very low window scrolls rather than squeezing it.
  content: { flexGrow: 1, minHeight: 460, gap: space.sm },
});
