import { StyleSheet, View } from "react-native";
import { formatNumber } from "@townkeep/domain/format.js";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

export default function AttentionCard({
  icon,
  tone,
  title,
  subtitle,
  count,
  onPress,
}) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={icon} tone={tone} size={48} />
      <Stack gap="none" grow>
        <Typography variant="title">{title}</Typography>
        <Typography variant="secondary">{subtitle}</Typography>
      </Stack>
      <View style={[styles.disc, count === 0 && styles.emptyDisc]}>
        <Typography
          variant="strong"
          color={count === 0 ? "textSecondary" : "onNavy"}
        >
          {formatNumber(count)}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: corners.panel,
  },
  disc: {
    minWidth: 34,
    minHeight: 34,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: corners.round,
    backgroundColor: palette.deepNavy,
  },
  emptyDisc: { backgroundColor: palette.track },
});
