import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { getBoundsCenter } from "@townkeep/domain/geo.js";
import clamp from "lodash/clamp";
import NativeMapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";

import MarkerBadge from "../../components/map/MarkerBadge";
import { palette } from "../../constants/colors";

const TILE_SIZE = 256;
const MAX_ZOOM = 22;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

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
export default function PhoneMapView({
  bounds,
  markers,
  onPress,
  onViewportChange,
  onLoad,
}) {
  const mapRef = useRef(null);
  const [width, setWidth] = useState(TILE_SIZE);
  const [isReady, setIsReady] = useState(false);

  // The native map ignores camera commands until it is ready.
  useEffect(() => {
    if (isReady) mapRef.current.animateToRegion(toRegion(bounds));
  }, [isReady, bounds]);

  function handleRegionChange(region) {
    // The delta is east minus west, which is negative while the antimeridian is in view.
    const longitudeDelta =
      region.longitudeDelta < 0
        ? region.longitudeDelta + 360
        : region.longitudeDelta;
    const zoom = Math.log2((360 * width) / (TILE_SIZE * longitudeDelta));
    onViewportChange({
      bounds: toBounds({ ...region, longitudeDelta }),
      zoom: clamp(zoom, 0, MAX_ZOOM),
    });
  }

  function handleReady() {
    setIsReady(true);
    handleRegionChange(toRegion(bounds));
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
      initialRegion={toRegion(bounds)}
      userInterfaceStyle="light"
      toolbarEnabled={false}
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
      {markers.map(
        ({ key, lat, lng, count, label, onPress: onMarkerPress }) => (
          <Marker
            key={key}
            coordinate={{ latitude: lat, longitude: lng }}
            anchor={count > 1 ? CENTER_ANCHOR : undefined}
            pinColor={palette.royalNavy}
            accessibilityLabel={label}
            onPress={onMarkerPress}
          >
            {count > 1 ? <MarkerBadge count={count} /> : null}
          </Marker>
        ),
      )}
    </NativeMapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
