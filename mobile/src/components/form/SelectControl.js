import { useState } from "react";
import { StyleSheet } from "react-native";

import IconButton from "../ui/IconButton";
import InputFrame from "../ui/InputFrame";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";
import Field from "./Field";

/** An optional record, chosen in `PickerSheet`. `onChange` receives the record, or null. */
export default function SelectControl({
  label,
  icon,
  selectedName,
  placeholder,
  hint,
  error,
  style,
  PickerSheet,
  pickerProps,
  onChange,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const clearButton = selectedName ? (
    <IconButton
      icon="close-circle"
      label={`Clear ${label.toLowerCase()}`}
      onPress={() => onChange(null)}
    />
  ) : null;
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <InputFrame icon={icon} hasError={Boolean(error)} trailing={clearButton}>
        <Touchable
          aria-label={`${label}: ${selectedName ?? placeholder}`}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          <Typography
            variant="input"
            color={selectedName ? "text" : "textMuted"}
            numberOfLines={1}
          >
            {selectedName ?? placeholder}
          </Typography>
        </Touchable>
      </InputFrame>
      {isOpen && (
        <PickerSheet
          {...pickerProps}
          title={label}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // The frame draws the focus ring.
  button: {
    flex: 1,
    alignSelf: "stretch",
    justifyContent: "center",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
