import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { Picker } from "@react-native-picker/picker";
import { useController } from "react-hook-form";

import { palette } from "../../constants/colors";
import { textStyles } from "../../constants/typography";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import InputFrame from "../ui/InputFrame";
import Sheet from "../ui/Sheet";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";
import Field from "./Field";

// On iOS the picker is a tall wheel, so it opens in a sheet.
function WheelSheetButton({ label, selectedLabel, isDisabled, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = () => setIsOpen(false);

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedLabel}
        disabled={isDisabled}
        onPress={handleOpen}
        style={styles.wheelButton}
      >
        <Typography variant="input">{selectedLabel}</Typography>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
      {isOpen && (
        <Sheet
          title={label}
          onClose={handleClose}
          footer={<Button label="Done" grow onPress={handleClose} />}
        >
          {children}
        </Sheet>
      )}
    </>
  );
}

/** The platform's picker over `options` (`{ value, label }`), outside a form. Values are strings. */
function PickerInput({
  label,
  options,
  value,
  onChange,
  icon,
  hasError = false,
  isDisabled = false,
}) {
  const isWheel = Platform.OS === "ios";
  const picker = (
    <Picker
      aria-label={label}
      // The native pickers do not read aria-label.
      accessibilityLabel={Platform.select({ native: label })}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      enabled={!isDisabled}
      mode="dropdown"
      style={!isWheel && styles.picker}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
        />
      ))}
    </Picker>
  );
  return (
    <InputFrame icon={icon} hasError={hasError} isDisabled={isDisabled}>
      {isWheel ? (
        <WheelSheetButton
          label={label}
          selectedLabel={
            options.find((option) => option.value === value)?.label
          }
          isDisabled={isDisabled}
        >
          {picker}
        </WheelSheetButton>
      ) : (
        picker
      )}
    </InputFrame>
  );
}

export default function PickerField({
  control,
  name,
  label,
  hint,
  ...pickerProps
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerInput
        {...pickerProps}
        label={label}
        value={field.value}
        onChange={field.onChange}
        hasError={fieldState.invalid}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    borderWidth: 0,
    color: palette.text,
    backgroundColor: palette.transparent,
  },
  wheelItem: { color: palette.text },
  wheelButton: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
