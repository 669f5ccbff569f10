import { useState } from "react";
import { dateSchema } from "@townkeep/domain/schemas/fields.js";
import { useController } from "react-hook-form";

import { useServices } from "../../services/RuntimeContext";
import IconButton from "../ui/IconButton";
import InputFrame from "../ui/InputFrame";
import Field from "./Field";

/** Undefined for a valid or empty `value`. */
export function getDateError(value) {
  if (!value) return undefined;
  return dateSchema.safeParse(value).error?.issues[0].message;
}

/** A labelled date (YYYY-MM-DD) or time (HH:mm) input, outside a form. Empty is "". */
export function DateTimeControl({
  label,
  mode = "date",
  value,
  onChange,
  hint,
  error,
  isClearable = false,
}) {
  const { DateTimeInput } = useServices();
  const clearButton =
    isClearable && value ? (
      <IconButton
        icon="close-circle"
        label={`Clear ${label.toLowerCase()}`}
        onPress={() => onChange("")}
      />
    ) : null;
  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame hasError={Boolean(error)} trailing={clearButton}>
        <DateTimeInput
          mode={mode}
          label={label}
          value={value ?? ""}
          onChange={onChange}
        />
      </InputFrame>
    </Field>
  );
}

/** A clearable date that takes effect as it is typed. `onChange` receives only a valid date or "". */
export function DateFilterControl({ label, value, onChange }) {
  const [invalidValue, setInvalidValue] = useState(null);

  function handleChange(newValue) {
    const isInvalid = Boolean(getDateError(newValue));
    setInvalidValue(isInvalid ? newValue : null);
    if (!isInvalid) onChange(newValue);
  }

  return (
    <DateTimeControl
      label={label}
      value={invalidValue ?? value}
      error={getDateError(invalidValue)}
      isClearable
      onChange={handleChange}
    />
  );
}

export default function DateField({ control, name, ...controlProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeControl
      {...controlProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
