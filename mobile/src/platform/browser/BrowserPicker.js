import { inputStyle } from "./inputStyle";

// The phone's picker library renders the same element, but imports all of react-native-web for it.
export default function BrowserPicker({
  label,
  options,
  value,
  onChange,
  isDisabled,
}) {
  return (
    <select
      aria-label={label}
      value={value}
      disabled={isDisabled}
      onChange={({ target }) => onChange(target.value)}
      style={inputStyle}
    >
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}
