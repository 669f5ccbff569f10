import { Platform } from "react-native";
import { render, screen } from "@testing-library/react-native";
import PhoneDateTimeInput from "@townkeep/mobile/src/platform/phone/PhoneDateTimeInput";

import { findNativeView, pickDateTime, press } from "../support/actions";
import { native } from "../support/nativeModules";

const DATE_PROPS = { mode: "date", label: "Due date", value: "2026-03-08" };
const NOON_ON_THE_DATE = new Date("2026-03-08T12:00Z").getTime();

async function openDatePicker() {
  const onChange = jest.fn();
  render(<PhoneDateTimeInput {...DATE_PROPS} onChange={onChange} />);
  await press("Due date");
  return onChange;
}

test.each([
  ["time", "2001-01-15T08:00", "08:00"],
  ["date", "2026-03-08T23:30", "2026-03-08"],
])(
  "the %s picker reports its reading in any device zone",
  async (mode, wallTime, expectedValue) => {
    const onChange = jest.fn();
    render(
      <PhoneDateTimeInput
        mode={mode}
        label="When"
        value=""
        onChange={onChange}
      />,
    );
    await pickDateTime("When", wallTime);
    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  },
);

if (Platform.OS === "ios") {
  describe("the date sheet", () => {
    test("opens on the current value", async () => {
      await openDatePicker();
      expect((await findNativeView("RNDateTimePicker")).props).toMatchObject({
        date: NOON_ON_THE_DATE,
        timeZoneName: "UTC",
      });
    });

    test("changes nothing when it is closed", async () => {
      const onChange = await openDatePicker();
      await press("Close");
      expect(onChange).not.toHaveBeenCalled();
    });
  });
} else {
  describe("the date dialog", () => {
    test("opens on the current value, and is not reset when its form renders again", async () => {
      native.dateDialog.open.mockReturnValue(new Promise(() => {}));
      await openDatePicker();
      screen.rerender(
        <PhoneDateTimeInput {...DATE_PROPS} onChange={jest.fn()} />,
      );
      expect(native.dateDialog.open.mock.calls).toMatchObject([
        [{ value: NOON_ON_THE_DATE, timeZoneName: "UTC" }],
      ]);
    });

    test("changes nothing when it is dismissed", async () => {
      native.dateDialog.open.mockResolvedValue({ action: "dismissedAction" });
      expect(await openDatePicker()).not.toHaveBeenCalled();
    });
  });
}
