import { StyleSheet, View } from "react-native";
import mapValues from "lodash/mapValues";

import { space } from "../../constants/spacing";

/** A column. `gap` names a spacing token or is "none"; `grow` fills the free space of its parent. */
export default function Stack({
  gap = "md",
  grow = false,
  style,
  ...viewProps
}) {
  return (
    <View {...viewProps} style={[gapStyles[gap], grow && styles.grow, style]} />
  );
}

const gapStyles = StyleSheet.create(mapValues(space, (gap) => ({ gap })));

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
