import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { DATE_FORMAT } from "@townkeep/domain/calendar.js";
import moment from "moment";

import Button from "../../components/ui/Button";
import Sheet from "../../components/ui/Sheet";
import Touchable from "../../components/ui/Touchable";
import Typography from "../../components/ui/Typography";
import { TIME_FORMAT } from "../../utils/spanEditing";

const MODES = {
  date: {
    valueFormat: DATE_FORMAT,
    displayFormat: "ll",
    placeholder: "Choose a date",
    iosDisplay: "inline",
  },
  time: {
    valueFormat: TIME_FORMAT,
    displayFormat: "LT",
    placeholder: "Choose a time",
    iosDisplay: "spinner",
  },
};

// The picker works in the device's zone and only its wall-clock reading is used. A time is put
// on a day without a clock change, on which every time exists.
function toPickerDate(mode, value) {
  if (!value) return new Date();
  return moment(
    mode === "date" ? `${value}T12:00` : `2001-01-15T${value}`,
  ).toDate();
}

export default function PhoneDateTimeInput({ mode, value, onChange, label }) {
  const [pickerDate, setPickerDate] = useState(null);
  const { valueFormat, displayFormat, placeholder, iosDisplay } = MODES[mode];
  const displayText = value
    ? moment(toPickerDate(mode, value)).format(displayFormat)
    : placeholder;

  function handleOpen() {
    Keyboard.dismiss();
    const initialDate = toPickerDate(mode, value);
    if (Platform.OS === "ios") {
      setPickerDate(initialDate);
      return;
    }
    // Android's component would reset the open dialog to `value` whenever the form rendered.
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      onValueChange: (event, date) => handleConfirm(date),
    });
  }

  function handleClose() {
    setPickerDate(null);
  }

  function handleConfirm(date) {
    handleClose();
    onChange(moment(date).format(valueFormat));
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={displayText}
        onPress={handleOpen}
        style={styles.input}
      >
        <Typography variant="input" color={value ? "text" : "textMuted"}>
          {displayText}
        </Typography>
      </Touchable>
      {pickerDate && (
        <Sheet
          title={label}
          onClose={handleClose}
          footer={
            <Button
              label="Done"
              grow
              onPress={() => handleConfirm(pickerDate)}
            />
          }
        >
          <DateTimePicker
            mode={mode}
            value={pickerDate}
            display={iosDisplay}
            themeVariant="light"
            style={styles.picker}
            onValueChange={(event, date) => setPickerDate(date)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
  picker: { alignSelf: "center" },
});
