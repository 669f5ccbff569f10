import { StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { elevations } from "../../constants/shadows";
import { space } from "../../constants/spacing";
import Touchable from "./Touchable";

/** A white card, which is a button when it has `onPress`. */
export default function Card({ onPress, style, ...props }) {
  if (!onPress) return <View {...props} style={[styles.card, style]} />;
  return (
    <Touchable
      {...props}
      onPress={onPress}
      style={[styles.card, style]}
      hoverStyle={styles.hovered}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    boxShadow: elevations.card,
  },
  hovered: { borderColor: palette.inputOutline },
});
