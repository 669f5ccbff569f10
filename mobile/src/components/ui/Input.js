import { StyleSheet, TextInput } from "react-native";

import { palette } from "../../constants/colors";
import { space } from "../../constants/spacing";
import { textStyles } from "../../constants/typography";
import InputFrame from "./InputFrame";

/** A framed TextInput. */
export default function Input({
  icon,
  trailing,
  hasError,
  frameStyle,
  ...inputProps
}) {
  return (
    <InputFrame
      icon={icon}
      trailing={trailing}
      hasError={hasError}
      isDisabled={inputProps.readOnly}
      style={frameStyle}
    >
      <TextInput
        placeholderTextColor={palette.textMuted}
        aria-invalid={hasError}
        // iOS reveals a focused field by scrolling the innermost enabled scroll view. A multiline
        // field is itself one, so the form would stay under the keyboard.
        scrollEnabled={false}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  // The frame draws the focus ring.
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    color: palette.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    paddingVertical: space.md,
    textAlignVertical: "top",
  },
});
