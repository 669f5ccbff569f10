import { StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";

export default function ProgressBar({
  label,
  count,
  totalCount,
  width = "100%",
}) {
  const percent = totalCount > 0 ? Math.floor((100 * count) / totalCount) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { width }]}
    >
      {count > 0 && <View style={[styles.fill, { width: `${percent}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    overflow: "hidden",
    borderRadius: corners.round,
    backgroundColor: palette.hairline,
  },
  fill: {
    height: "100%",
    minWidth: 10,
    borderRadius: corners.round,
    backgroundColor: palette.chartHighlight,
  },
});
