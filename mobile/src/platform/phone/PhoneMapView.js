import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsFocused } from "@react-navigation/native";
import { getBoundsCenter } from "@townkeep/domain/geo.js";
import clamp from "lodash/clamp";
import NativeMapView, { PROVIDER_GOOGLE } from "react-native-maps";

import PhoneMapMarker from "./PhoneMapMarker";

const TILE_SIZE = 256;
const MAX_ZOOM = 22;

function toRegion(bounds) {
  const { lat, lng } = getBoundsCenter(bounds);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return {
    west: Math.max(-180, longitude - longitudeDelta / 2),
    south: Math.max(-90, latitude - latitudeDelta / 2),
    east: Math.min(180, longitude + longitudeDelta / 2),
    north: Math.min(90, latitude + latitudeDelta / 2),
  };
}

/** react-native-maps has no error event: a map that never reports its tiles is timed out by MapPanel. */
function MountedMap({
  bounds,
  restoredRegion,
  markers,
  isReadOnly,
  onPress,
  onRegionChange,
  onViewportChange,
  onLoad,
}) {
  const mapRef = useRef(null);
  const [width, setWidth] = useState(TILE_SIZE);
  const [isReady, setIsReady] = useState(false);
  const [initial] = useState({
    bounds,
    region: restoredRegion ?? toRegion(bounds),
  });
  const targetRegion = useMemo(
    () => (bounds === initial.bounds ? initial.region : toRegion(bounds)),
    [bounds, initial],
  );

  // The native map ignores camera commands until it is ready.
  useEffect(() => {
    if (isReady) mapRef.current.animateToRegion(targetRegion);
  }, [isReady, targetRegion]);

  function handleRegionChange(region) {
    // The delta is east minus west, which is negative while the antimeridian is in view.
    const longitudeDelta =
      region.longitudeDelta < 0
        ? region.longitudeDelta + 360
        : region.longitudeDelta;
    const zoom = Math.log2((360 * width) / (TILE_SIZE * longitudeDelta));
    onRegionChange({ ...region, longitudeDelta });
    onViewportChange({
      bounds: toBounds({ ...region, longitudeDelta }),
      zoom: clamp(zoom, 0, MAX_ZOOM),
    });
  }

  function handleReady() {
    setIsReady(true);
    handleRegionChange(targetRegion);
  }

  function handlePress({ nativeEvent }) {
    // Android also reports a tap on a marker as a tap on the map.
    if (nativeEvent.action === "marker-press") return;
    onPress?.({
      lat: nativeEvent.coordinate.latitude,
      lng: nativeEvent.coordinate.longitude,
    });
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      initialRegion={initial.region}
      userInterfaceStyle="light"
      toolbarEnabled={false}
      scrollEnabled={!isReadOnly}
      zoomEnabled={!isReadOnly}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onMapReady={handleReady}
      onMapLoaded={onLoad}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      onPoiClick={handlePress}
    >
      {markers.map(({ key, ...marker }) => (
        <PhoneMapMarker key={`${key}:${marker.count}`} {...marker} />
      ))}
    </NativeMapView>
  );
}

/**
 * Mounts the native map only while its screen has focus. On Android a covered screen is detached,
 * and react-native-maps creates a renderer at each attach but destroys one only at unmount.
 * The map returns where it was, unless `bounds` has changed.
 */
export default function PhoneMapView(mapProps) {
  const { bounds, isReadOnly } = mapProps;
  const isFocused = useIsFocused();
  const [camera, setCamera] = useState(null);
  if (!isFocused) return null;
  return (
    <View style={[styles.map, isReadOnly && styles.readOnly]}>
      <MountedMap
        {...mapProps}
        restoredRegion={camera?.bounds === bounds ? camera.region : null}
        onRegionChange={(region) => setCamera({ bounds, region })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  // A drag that starts on the map then scrolls the page.
  readOnly: { pointerEvents: "none" },
});
