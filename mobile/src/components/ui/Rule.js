import { StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";

/** A horizontal hairline. `color` names a palette entry. */
export default function Rule({ color = "hairline" }) {
  return <View style={[styles.rule, { backgroundColor: palette[color] }]} />;
}

const styles = StyleSheet.create({
  rule: { height: 1 },
});
