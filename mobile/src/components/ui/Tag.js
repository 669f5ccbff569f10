import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { tones } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import Icon from "./Icon";
import Typography from "./Typography";

export default memo(function Tag({ label, tone = "grey", icon }) {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].fill }]}>
      {icon ? <Icon name={icon} size={12} tone={tone} /> : null}
      <Typography variant="tag" tone={tone} numberOfLines={1}>
        {label}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corners.tag,
  },
});
