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
import { TIME_FORMAT } from "../../utils/workLog/spanEditing";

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

// Only the picker's wall-clock reading is used. In the device's zone, Hermes and the native picker
// can disagree about a past day's offset, and a clock change skips an hour.
const PICKER_TIME_ZONE = "UTC";

function toPickerDate(mode, value) {
  if (!value) return moment().utc(true).toDate();
  return moment
    .utc(mode === "date" ? `${value}T12:00` : `2001-01-15T${value}`)
    .toDate();
}

export default function PhoneDateTimeInput({ mode, value, onChange, label }) {
  const [pickerDate, setPickerDate] = useState(null);
  const { valueFormat, displayFormat, placeholder, iosDisplay } = MODES[mode];
  const displayText = value
    ? moment.utc(toPickerDate(mode, value)).format(displayFormat)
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
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (event, date) => handleConfirm(date),
    });
  }

  function handleClose() {
    setPickerDate(null);
  }

  function handleConfirm(date) {
    handleClose();
    onChange(moment.utc(date).format(valueFormat));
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
            timeZoneName={PICKER_TIME_ZONE}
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
