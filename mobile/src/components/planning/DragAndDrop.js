/** Dragging between views with React Native's own responder system. */
import { createContext, useContext, useRef, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { elevations } from "../../constants/shadows";

const DRAG_THRESHOLD = 6;
const PREVIEW_WIDTH = 140;

const DragContext = createContext(null);

/**
 * Calls `onDrop(item, target)` with the values of the Draggable and the DropTarget under it. The
 * area is the responder, because a quick drag's first move event is already outside the Draggable.
 */
export function DragArea({ renderPreview, onDrop, style, children }) {
  const areaRef = useRef(null);
  const [targets] = useState(() => new Map());
  const [previewPosition] = useState(() => new Animated.ValueXY());
  const [draggedItem, setDraggedItem] = useState(null);
  const [hoveredKey, setHoveredKey] = useState(null);
  const framesRef = useRef(new Map());
  const pressRef = useRef(null);

  /** `press` is `{ item, pageX, pageY }` or null. Returns false, to leave the tap to the child. */
  function recordPress(press) {
    pressRef.current = press;
    return false;
  }

  function exceedsDragThreshold({ nativeEvent: { pageX, pageY } }) {
    const press = pressRef.current;
    return (
      Boolean(press) &&
      Math.hypot(pageX - press.pageX, pageY - press.pageY) > DRAG_THRESHOLD
    );
  }

  function findTargetKey(point) {
    const containsPoint = ([, { x, y, width, height }]) =>
      point.x >= x &&
      point.x < x + width &&
      point.y >= y &&
      point.y < y + height;
    return [...framesRef.current].find(containsPoint)?.[0] ?? null;
  }

  // Measured for every event, because the page can scroll during a drag.
  function measureInArea({ pageX, pageY }, onMeasured) {
    areaRef.current.measureInWindow((x, y) =>
      onMeasured({ x: pageX - x, y: pageY - y }),
    );
  }

  function startDrag() {
    framesRef.current.clear();
    for (const [key, { view }] of targets) {
      view.measureLayout(areaRef.current, (x, y, width, height) =>
        framesRef.current.set(key, { x, y, width, height }),
      );
    }
    // Keeps Android's ScrollView from taking over the gesture.
    return true;
  }

  function moveDrag({ nativeEvent }) {
    const { item } = pressRef.current;
    measureInArea(nativeEvent, (point) => {
      previewPosition.setValue({ x: point.x - PREVIEW_WIDTH / 2, y: point.y });
      setDraggedItem(item);
      setHoveredKey(findTargetKey(point));
    });
  }

  function cancelDrag() {
    setDraggedItem(null);
    setHoveredKey(null);
  }

  function endDrag({ nativeEvent }) {
    const { item } = pressRef.current;
    measureInArea(nativeEvent, (point) => {
      cancelDrag();
      const target = targets.get(findTargetKey(point));
      if (target) onDrop(item, target.value);
    });
  }

  return (
    <DragContext value={{ targets, hoveredKey, recordPress }}>
      <View
        ref={areaRef}
        collapsable={false}
        style={[styles.area, style]}
        onStartShouldSetResponderCapture={() =>
          !draggedItem && recordPress(null)
        }
        onMoveShouldSetResponderCapture={exceedsDragThreshold}
        onResponderGrant={startDrag}
        onResponderMove={moveDrag}
        onResponderRelease={endDrag}
        onResponderTerminate={cancelDrag}
        onResponderTerminationRequest={() => false}
      >
        {children}
        {draggedItem && (
          <Animated.View
            aria-hidden
            style={[
              styles.preview,
              { transform: previewPosition.getTranslateTransform() },
            ]}
          >
            {renderPreview(draggedItem)}
          </Animated.View>
        )}
      </View>
    </DragContext>
  );
}

export function Draggable({ item, isEnabled, style, children }) {
  const { recordPress } = useContext(DragContext);
  return (
    <View
      style={style}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) =>
        isEnabled && recordPress({ item, pageX, pageY })
      }
    >
      {children}
    </View>
  );
}

export function DropTarget({ targetKey, value, style, ...viewProps }) {
  const { targets, hoveredKey } = useContext(DragContext);

  function registerTarget(view) {
    if (view) {
      targets.set(targetKey, { view, value });
    } else {
      targets.delete(targetKey);
    }
  }

  return (
    <View
      {...viewProps}
      ref={registerTarget}
      collapsable={false}
      style={[style, hoveredKey === targetKey && styles.hovered]}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would drag selected text instead of the item.
  area: { userSelect: "none" },
  preview: {
    position: "absolute",
    top: 0,
    left: 0,
    width: PREVIEW_WIDTH,
    pointerEvents: "none",
    boxShadow: elevations.navy,
  },
  hovered: { backgroundColor: palette.brandBorder },
});
