import { useController } from "react-hook-form";

import { useServices } from "../../services/RuntimeContext";
import InputFrame from "../ui/InputFrame";
import Field from "./Field";

/** The platform's picker over `options` (`{ value, label }`). Values are strings. */
export default function PickerField({
  control,
  name,
  label,
  hint,
  icon,
  options,
  isDisabled = false,
}) {
  const { Picker } = useServices();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <InputFrame
        icon={icon}
        hasError={fieldState.invalid}
        isDisabled={isDisabled}
      >
        <Picker
          label={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          isDisabled={isDisabled}
        />
      </InputFrame>
    </Field>
  );
}
