import { StyleSheet, View } from "react-native";
import { formatNumber } from "@townkeep/domain/format.js";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { elevations } from "../../constants/shadows";
import { space } from "../../constants/spacing";
import Icon from "../ui/Icon";
import Typography from "../ui/Typography";

/** A pin, or a cluster with its count, centred on its position. */
export default function MarkerBadge({ count }) {
  if (count === 1) {
    return (
      <View style={[styles.badge, styles.pin]}>
        <Icon name="location" size={16} color="onNavy" />
      </View>
    );
  }
  return (
    <View style={[styles.badge, styles.cluster]}>
      <Typography variant="tag" color="onNavy" allowFontScaling={false}>
        {formatNumber(count)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corners.round,
    borderWidth: 2.5,
    borderColor: palette.card,
    boxShadow: elevations.navy,
  },
  pin: { width: 32, height: 32, backgroundColor: palette.chartHighlight },
  cluster: {
    minWidth: 38,
    height: 38,
    paddingHorizontal: space.xs,
    backgroundColor: palette.deepNavy,
  },
});
