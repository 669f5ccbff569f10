import { StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { sizes, space } from "../../constants/spacing";
import Icon from "./Icon";

/** The outline around any input. `trailing` is a button at its right edge. */
export default function InputFrame({
  icon,
  trailing,
  hasError = false,
  isFocused = false,
  isDisabled = false,
  children,
  style,
}) {
  return (
    <View
      style={[
        styles.frame,
        Boolean(trailing) && styles.withTrailing,
        isDisabled && styles.disabled,
        hasError && styles.invalid,
        isFocused && styles.focused,
        style,
      ]}
    >
      {icon ? <Icon name={icon} color="textMuted" /> : null}
      {children}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: palette.inputOutline,
    backgroundColor: palette.card,
  },
  withTrailing: { paddingRight: 2 },
  disabled: { borderColor: palette.handle, backgroundColor: palette.track },
  invalid: { borderColor: palette.danger },
  focused: {
    outlineColor: palette.chartHighlight,
    outlineStyle: "solid",
    outlineWidth: 2,
    outlineOffset: -1,
  },
});
