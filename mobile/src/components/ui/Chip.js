import { StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { sizes, space } from "../../constants/spacing";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** A pill. With the role "checkbox" or "radio", `isSelected` is also announced. */
export default function Chip({
  label,
  icon,
  isSelected = false,
  role = "button",
  ...touchableProps
}) {
  const color = isSelected ? "onNavy" : "textSecondary";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      {...touchableProps}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon ? <Icon name={icon} size={16} color={color} /> : null}
        <Typography variant="label" color={color} numberOfLines={1}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    borderRadius: corners.round,
  },
  pill: {
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: corners.round,
    borderWidth: 1,
    borderColor: palette.handle,
    backgroundColor: palette.card,
  },
  selected: {
    borderColor: palette.royalNavy,
    backgroundColor: palette.royalNavy,
  },
});
