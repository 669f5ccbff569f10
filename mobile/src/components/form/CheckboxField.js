import { useController } from "react-hook-form";

import CheckboxRow from "../ui/CheckboxRow";
import Field from "./Field";

export default function CheckboxField({
  control,
  name,
  label,
  hint,
  isDisabled = false,
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message}>
      <CheckboxRow
        title={label}
        subtitle={hint}
        isChecked={Boolean(field.value)}
        onChange={field.onChange}
        disabled={isDisabled}
      />
    </Field>
  );
}
