/** Dragging between views with React Native's own responder system. */
import { createContext, useContext, useRef, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { elevations } from "../../constants/shadows";

const DRAG_THRESHOLD = 6;
const PREVIEW_WIDTH = 140;

const DragContext = createContext(null);

/** Calls `onDrop(item, target)` with the values of the Draggable and the DropTarget under it. */
export function DragArea({ renderPreview, onDrop, style, children }) {
  const areaRef = useRef(null);
  const areaOriginRef = useRef({ x: 0, y: 0 });
  const [targets] = useState(() => new Map());
  const [previewPosition] = useState(() => new Animated.ValueXY());
  const [draggedItem, setDraggedItem] = useState(null);
  const [hoveredKey, setHoveredKey] = useState(null);
  const framesRef = useRef(new Map());

  function findTargetKey({ pageX, pageY }) {
    const containsPointer = ([, { x, y, width, height }]) =>
      pageX >= x && pageX < x + width && pageY >= y && pageY < y + height;
    return [...framesRef.current].find(containsPointer)?.[0] ?? null;
  }

  function startDrag() {
    areaRef.current.measureInWindow((x, y) => {
      areaOriginRef.current = { x, y };
    });
    framesRef.current.clear();
    for (const [key, { view }] of targets) {
      view.measureInWindow((x, y, width, height) =>
        framesRef.current.set(key, { x, y, width, height }),
      );
    }
    // Keeps Android's ScrollView from taking over the gesture.
    return true;
  }

  function moveDrag(item, pointer) {
    const origin = areaOriginRef.current;
    previewPosition.setValue({
      x: pointer.pageX - origin.x - PREVIEW_WIDTH / 2,
      y: pointer.pageY - origin.y,
    });
    setDraggedItem(item);
    setHoveredKey(findTargetKey(pointer));
  }

  function endDrag(item, pointer) {
    const target = pointer && targets.get(findTargetKey(pointer));
    setDraggedItem(null);
    setHoveredKey(null);
    if (target) onDrop(item, target.value);
  }

  return (
    <DragContext value={{ targets, hoveredKey, startDrag, moveDrag, endDrag }}>
      <View ref={areaRef} collapsable={false} style={style}>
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

export function Draggable({ item, style, children }) {
  const { startDrag, moveDrag, endDrag } = useContext(DragContext);
  const pressOriginRef = useRef(null);

  function recordPressOrigin({ nativeEvent }) {
    pressOriginRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function hasMovedEnough({ nativeEvent }) {
    const origin = pressOriginRef.current;
    return (
      Boolean(origin) &&
      Math.hypot(nativeEvent.pageX - origin.x, nativeEvent.pageY - origin.y) >
        DRAG_THRESHOLD
    );
  }

  return (
    <View
      style={style}
      onStartShouldSetResponderCapture={recordPressOrigin}
      onMoveShouldSetResponderCapture={hasMovedEnough}
      onResponderGrant={startDrag}
      onResponderMove={({ nativeEvent }) => moveDrag(item, nativeEvent)}
      onResponderRelease={({ nativeEvent }) => endDrag(item, nativeEvent)}
      onResponderTerminate={() => endDrag(item, null)}
      onResponderTerminationRequest={() => false}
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
