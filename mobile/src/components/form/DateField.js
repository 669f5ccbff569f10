import { useController } from "react-hook-form";

import { useServices } from "../../services/RuntimeContext";
import IconButton from "../ui/IconButton";
import InputFrame from "../ui/InputFrame";
import Field from "./Field";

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
