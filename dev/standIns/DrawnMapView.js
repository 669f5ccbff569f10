import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MarkerBadge from "@townkeep/mobile/src/components/map/MarkerBadge";
import IconButton from "@townkeep/mobile/src/components/ui/IconButton";
import Touchable from "@townkeep/mobile/src/components/ui/Touchable";

import {
  fitCamera,
  getVisibleBounds,
  panCamera,
  toMapPosition,
  toScreenPoint,
  zoomCamera,
} from "./mapProjection";
import TownDrawing from "./TownDrawing";

const TAP_TOLERANCE = 5;
const MARKER_SIZE = 44;

function MapSurface({
  size,
  bounds,
  markers,
  onPress,
  onViewportChange,
  onLoad,
}) {
  const fittedCamera = useMemo(() => fitCamera(bounds, size), [bounds, size]);
  const [moved, setMoved] = useState(null);
  const [draggedCamera, setDraggedCamera] = useState(null);
  const dragOriginRef = useRef(null);
  const restingCamera = moved?.bounds === bounds ? moved.camera : fittedCamera;
  const camera = draggedCamera ?? restingCamera;
  const moveCamera = (newCamera) => setMoved({ bounds, camera: newCamera });

  const reportViewport = useEffectEvent(() => {
    onViewportChange({
      bounds: getVisibleBounds(restingCamera, size),
      zoom: restingCamera.zoom,
    });
    onLoad();
  });
  useEffect(() => reportViewport(), [restingCamera, size]);

  function handleGrant({
    nativeEvent: { pageX, pageY, locationX, locationY },
  }) {
    dragOriginRef.current = { pageX, pageY, x: locationX, y: locationY };
  }

  function handleMove({ nativeEvent }) {
    const deltaX = nativeEvent.pageX - dragOriginRef.current.pageX;
    const deltaY = nativeEvent.pageY - dragOriginRef.current.pageY;
    if (draggedCamera || Math.hypot(deltaX, deltaY) > TAP_TOLERANCE)
      setDraggedCamera(panCamera(restingCamera, deltaX, deltaY));
  }

  function handleRelease() {
    setDraggedCamera(null);
    if (draggedCamera) {
      moveCamera(draggedCamera);
    } else {
      onPress?.(toMapPosition(dragOriginRef.current, camera, size));
    }
  }

  function renderMarker({
    key,
    count,
    label,
    onPress: onMarkerPress,
    ...position
  }) {
    const { x, y } = toScreenPoint(position, camera, size);
    if (x < 0 || y < 0 || x > size.width || y > size.height) return null;
    const style = [
      styles.marker,
      { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 },
    ];
    return onMarkerPress ? (
      <Touchable
        key={key}
        aria-label={label}
        onPress={onMarkerPress}
        style={style}
      >
        <MarkerBadge count={count} />
      </Touchable>
    ) : (
      <View key={key} style={[style, styles.inert]}>
        <MarkerBadge count={count} />
      </View>
    );
  }

  return (
    <>
      <TownDrawing camera={camera} size={size} />
      <View
        role="img"
        aria-label="Map"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={handleRelease}
        onResponderTerminate={() => setDraggedCamera(null)}
      />
      {markers.map(renderMarker)}
      <View style={styles.zoomButtons}>
        <IconButton
          icon="add"
          label="Zoom in"
          variant="outlined"
          onPress={() => moveCamera(zoomCamera(camera, 1))}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          variant="outlined"
          onPress={() => moveCamera(zoomCamera(camera, -1))}
        />
      </View>
    </>
  );
}

/** A MapView service that needs no key and no network. */
export default function DrawnMapView(mapProps) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A covered screen reports a size of zero.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.map} onLayout={handleLayout}>
      {size && <MapSurface {...mapProps} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: "#E9EDF2",
    userSelect: "none",
  },
  marker: {
    position: "absolute",
    minWidth: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  inert: { pointerEvents: "none" },
  zoomButtons: { position: "absolute", top: 4, right: 4 },
});
