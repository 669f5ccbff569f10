import { StyleSheet } from "react-native";

import Stack from "./Stack";

/** A horizontal Stack. `spread` pushes its children apart, and `wrap` lets them break into lines. */
export default function Row({
  gap = "sm",
  align,
  spread = false,
  wrap = false,
  style,
  ...stackProps
}) {
  return (
    <Stack
      {...stackProps}
      gap={gap}
      style={[
        styles.row,
        align && { alignItems: align },
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap", flexShrink: 1 },
});
