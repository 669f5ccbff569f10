import { StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import Typography from "./Typography";

const MAX_SHOWN_COUNT = 99;

export function formatBadgeCount(count) {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

/** A red count, hidden at zero. */
export default function CountPill({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.pill, style]}>
      <Typography variant="tag" color="onNavy" maxFontSizeMultiplier={1.3}>
        {formatBadgeCount(count)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 20,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: corners.round,
    backgroundColor: palette.danger,
  },
});
