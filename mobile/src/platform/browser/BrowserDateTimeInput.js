import { palette } from "../../constants/colors";
import { textStyles } from "../../constants/typography";

export default function BrowserDateTimeInput({ mode, value, onChange, label }) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      // Without a maximum, the year accepts six digits.
      max={mode === "date" ? "9999-12-31" : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={inputStyle}
    />
  );
}

const inputStyle = {
  ...textStyles.input,
  flex: 1,
  alignSelf: "stretch",
  width: "100%",
  minWidth: 0,
  padding: 0,
  border: 0,
  color: palette.text,
  backgroundColor: palette.transparent,
};
