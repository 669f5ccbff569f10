import { StyleSheet, View } from "react-native";

import { space } from "../../constants/spacing";

/** A column. `gap` names a spacing token or is "none"; `grow` fills the free space of its parent. */
export default function Stack({
  gap = "md",
  grow = false,
  style,
  ...viewProps
}) {
  return (
    <View
      {...viewProps}
      style={[{ gap: space[gap] }, grow && styles.grow, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
