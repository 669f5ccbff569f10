import { ActivityIndicator, StyleSheet } from "react-native";

import { palette, tones } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { sizes, space } from "../../constants/spacing";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

const INK_BY_VARIANT = {
  primary: { color: "onNavy" },
  success: { color: "onNavy" },
  danger: { color: "onNavy" },
  tinted: { color: "royalNavy" },
  outlined: { color: "royalNavy" },
  quiet: { color: "textSecondary" },
  link: { color: "link" },
  dangerTinted: { color: "danger", tone: "red" },
};

/** `grow` shares the width of a Row. `isBusy` shows a spinner and keeps keyboard focus. */
export default function Button({
  label,
  icon,
  variant = "primary",
  isBusy = false,
  grow = false,
  isTall = false,
  style,
  ...touchableProps
}) {
  const ink = INK_BY_VARIANT[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        grow && styles.grow,
        isTall && styles.tall,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={palette[ink.color]} aria-hidden />}
      {!isBusy && icon ? <Icon name={icon} size={18} {...ink} /> : null}
      {label ? (
        <Typography variant="strong" {...ink} style={styles.label}>
          {label}
        </Typography>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: palette.transparent,
  },
  grow: { flexGrow: 1 },
  tall: { minHeight: sizes.input },
  label: { textAlign: "center" },
  primary: { backgroundColor: palette.royalNavy },
  success: { backgroundColor: palette.success },
  danger: { backgroundColor: palette.danger },
  tinted: {
    backgroundColor: palette.brandTint,
    borderColor: palette.brandBorder,
  },
  outlined: { backgroundColor: palette.card, borderColor: palette.handle },
  quiet: { backgroundColor: palette.track },
  link: { paddingHorizontal: space.sm },
  dangerTinted: { backgroundColor: tones.red.fill },
});
