import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { sizes, space } from "../../constants/spacing";
import Icon from "./Icon";

/** The outline and focus ring of any input. `trailing` is a button at its right edge. */
export default function InputFrame({
  icon,
  trailing,
  hasError = false,
  isDisabled = false,
  children,
  style,
}) {
  const [isFocused, setIsFocused] = useState(false);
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
      <View
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.control}
      >
        {children}
      </View>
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
  control: {
    flex: 1,
    flexDirection: "row",
    alignSelf: "stretch",
    alignItems: "center",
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
