import { StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { sizes } from "../../constants/spacing";
import CountPill from "./CountPill";
import Icon from "./Icon";
import Touchable from "./Touchable";

const INK_BY_VARIANT = {
  plain: "textSecondary",
  outlined: "deepNavy",
  quiet: "textSecondary",
  onNavy: "onNavy",
};

/** A small visible face inside a full-size touch target. `label` is read by screen readers. */
export default function IconButton({
  icon,
  label,
  variant = "plain",
  count = 0,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View style={[styles.face, styles[variant]]}>
        <Icon name={icon} color={INK_BY_VARIANT[variant]} />
      </View>
      <CountPill count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corners.control,
  },
  face: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corners.round,
  },
  outlined: {
    backgroundColor: palette.inset,
    borderRadius: corners.small,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  quiet: { backgroundColor: palette.track },
  onNavy: { backgroundColor: palette.onNavyFill },
  count: { position: "absolute", top: 0, right: 0 },
});
