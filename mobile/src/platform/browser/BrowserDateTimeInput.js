import { useEffect, useRef } from "react";

import { inputStyle } from "./inputStyle";

// The browser gives a half-typed or impossible date the value of an empty one, which would clear it.
const INVALID_DATE = "invalid";

export default function BrowserDateTimeInput({ mode, value, onChange, label }) {
  const inputRef = useRef(null);

  // React sees no difference between a half-typed date and none, and would leave its digits.
  useEffect(() => {
    if (value === "" && mode === "date") inputRef.current.value = "";
  }, [mode, value]);

  function handleEdit({ target }) {
    const isInvalid = mode === "date" && target.validity.badInput;
    const newValue = isInvalid ? INVALID_DATE : target.value;
    if (newValue !== value) onChange(newValue);
  }

  return (
    <input
      ref={inputRef}
      type={mode}
      aria-label={label}
      value={value === INVALID_DATE ? "" : value}
      // Without a maximum, the year accepts six digits.
      max={mode === "date" ? "9999-12-31" : undefined}
      onChange={handleEdit}
      // No change event comes between an empty date and a half-typed one.
      onKeyUp={handleEdit}
      onBlur={handleEdit}
      style={inputStyle}
    />
  );
}
