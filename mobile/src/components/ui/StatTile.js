import { StyleSheet } from "react-native";

import { tones } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import Card from "./Card";
import Typography from "./Typography";

/** A small figure with a coloured edge. Several share a wrapping Row. */
export default function StatTile({ value, label, tone = "brand", onPress }) {
  return (
    <Card
      onPress={onPress}
      style={[styles.tile, { borderLeftColor: tones[tone].accent }]}
    >
      <Typography variant="figure">{value}</Typography>
      <Typography variant="caption">{label}</Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 96,
    gap: 0,
    padding: space.md,
    borderRadius: corners.control,
    borderLeftWidth: 4,
  },
});
