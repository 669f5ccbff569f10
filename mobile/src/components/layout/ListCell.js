import { View } from "react-native";

/**
 * A FlatList cell that does not report the zero height it has on a covered screen. The list would
 * size its spacers by that height, and return to a different row.
 */
export default function ListCell({ onLayout, onFocusCapture, children }) {
  function handleLayout(event) {
    if (event.nativeEvent.layout.height > 0) onLayout(event);
  }

  return (
    <View onLayout={handleLayout} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}
