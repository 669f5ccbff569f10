import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { Picker } from "@react-native-picker/picker";

import { palette } from "../../constants/colors";
import { textStyles } from "../../constants/typography";
import Button from "../../components/ui/Button";
import Icon from "../../components/ui/Icon";
import Sheet from "../../components/ui/Sheet";
import Touchable from "../../components/ui/Touchable";
import Typography from "../../components/ui/Typography";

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

export default function PhonePicker({
  label,
  options,
  value,
  onChange,
  isDisabled,
}) {
  const isWheel = Platform.OS === "ios";
  const picker = (
    <Picker
      aria-label={label}
      // The native pickers do not read aria-label.
      accessibilityLabel={label}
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
  if (!isWheel) return picker;
  return (
    <WheelSheetButton
      label={label}
      selectedLabel={options.find((option) => option.value === value)?.label}
      isDisabled={isDisabled}
    >
      {picker}
    </WheelSheetButton>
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
