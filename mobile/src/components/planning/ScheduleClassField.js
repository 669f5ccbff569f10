import { CATEGORY_BY_ASSET_TYPE } from "@townkeep/domain/enums.js";
import { useController } from "react-hook-form";

import { usePickList } from "../../hooks/usePickList";
import Field from "../form/Field";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";

/** Edits `assetClassId`, and fills an empty title and category. Hidden while there is no class. */
export default function ScheduleClassField({ form }) {
  const { field, fieldState } = useController({
    control: form.control,
    name: "assetClassId",
  });
  const assetClasses = usePickList("assetClasses").items.filter(
    ({ id, archived }) => !archived || id === field.value,
  );
  if (assetClasses.length === 0) return null;

  function handleSelect({ id, name, type }) {
    field.onChange(id);
    const suggestions = {
      title: `${name} inspection`,
      category: CATEGORY_BY_ASSET_TYPE[type],
    };
    for (const [fieldName, value] of Object.entries(suggestions))
      if (!form.getValues(fieldName))
        form.setValue(fieldName, value, { shouldValidate: true });
  }

  return (
    <Field
      label="Every asset of a class"
      hint={
        field.value &&
        "Each asset gets a work order, also those added later. Archived ones are passed over."
      }
      error={fieldState.error?.message}
    >
      <ChipRow role="group" aria-label="Every asset of a class">
        {assetClasses.map((assetClass) => (
          <Chip
            key={assetClass.id}
            role="checkbox"
            label={assetClass.name}
            isSelected={assetClass.id === field.value}
            onPress={() =>
              assetClass.id === field.value
                ? field.onChange(null)
                : handleSelect(assetClass)
            }
          />
        ))}
      </ChipRow>
    </Field>
  );
}
