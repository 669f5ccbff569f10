import { ScrollView, StyleSheet, View } from "react-native";

import { space } from "../../constants/spacing";

/** Lays out chips on wrapping lines, or on one line that `scrolls`. */
export default function ChipRow({ scrolls = false, ...viewProps }) {
  if (!scrolls)
    return <View {...viewProps} style={[styles.row, styles.wrap]} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View {...viewProps} style={styles.row} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", columnGap: space.sm },
  wrap: { flexWrap: "wrap" },
  scroller: { flexGrow: 0 },
});
