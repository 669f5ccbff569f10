import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { getBoundsCenter } from "@townkeep/domain/geo.js";
import NativeMapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";

import MarkerBadge from "../../components/map/MarkerBadge";
import { palette } from "../../constants/colors";

const TILE_SIZE = 256;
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
    west: Math.max(-180, longitude - Math.abs(longitudeDelta) / 2),
    south: Math.max(-90, latitude - latitudeDelta / 2),
    east: Math.min(180, longitude + Math.abs(longitudeDelta) / 2),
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

  useEffect(() => {
    mapRef.current?.animateToRegion(toRegion(bounds));
  }, [bounds]);

  function handleRegionChange(region) {
    const zoom = Math.log2(
      (360 * width) / (TILE_SIZE * Math.abs(region.longitudeDelta)),
    );
    onViewportChange({ bounds: toBounds(region), zoom: Math.max(0, zoom) });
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
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onMapReady={() => handleRegionChange(toRegion(bounds))}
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
