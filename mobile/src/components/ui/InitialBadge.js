import { StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import Typography from "./Typography";

/** The first letter of `name` in a disc. `fill` and `color` name palette entries. */
export default function InitialBadge({
  name,
  size = 48,
  fill = "brandTint",
  color = "royalNavy",
  isSquare = false,
}) {
  const [initial] = name;
  const shape = {
    width: size,
    height: size,
    borderRadius: isSquare ? size * 0.3 : size,
  };
  return (
    <View
      aria-hidden
      style={[styles.badge, shape, { backgroundColor: palette[fill] }]}
    >
      <Typography
        variant="heading"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {initial.toUpperCase()}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
});
