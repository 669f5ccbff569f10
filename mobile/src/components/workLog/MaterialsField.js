import { MAX_MATERIALS_PER_ENTRY } from "@townkeep/domain/limits.js";
import { useFieldArray, useWatch } from "react-hook-form";

import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useFormat } from "../../hooks/useFormat";
import { usePickList } from "../../hooks/usePickList";
import { joinFacts } from "../../utils/text";
import Field from "../form/Field";
import FieldRow from "../form/FieldRow";
import TextField from "../form/TextField";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";
import IconButton from "../ui/IconButton";
import Stack from "../ui/Stack";

const MAX_SUGGESTIONS = 8;

function MaterialSuggestions({ form, path }) {
  const { formatUnitPrice } = useFormat();
  const description =
    useWatch({ control: form.control, name: `${path}.desc` }) ?? "";
  const { items } = usePickList("materials", {
    searchText: useDebouncedValue(description),
  });
  const unitCost = useWatch({
    control: form.control,
    name: `${path}.unitCost`,
  });
  const suggestions = items
    .filter((material) => material.desc !== description || unitCost === "")
    .slice(0, MAX_SUGGESTIONS);
  if (suggestions.length === 0) return null;

  function handleSelect(material) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue(`${path}.desc`, material.desc, options);
    form.setValue(`${path}.unitCost`, material.unitCost, options);
  }

  return (
    <ChipRow scrolls role="group" aria-label="Suggested materials">
      {suggestions.map((material) => (
        <Chip
          key={material.desc}
          label={joinFacts(material.desc, formatUnitPrice(material.unitCost))}
          onPress={() => handleSelect(material)}
        />
      ))}
    </ChipRow>
  );
}

export default function MaterialsField({ form }) {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: "materials",
  });
  return (
    <Field label="Materials">
      <Stack gap="sm">
        {fields.map((field, index) => (
          <Card
            key={field.id}
            role="group"
            aria-label={`Material ${index + 1}`}
          >
            <TextField
              control={control}
              name={`materials.${index}.desc`}
              label="Description"
              trailing={
                <IconButton
                  icon="trash-outline"
                  label="Remove material"
                  onPress={() => remove(index)}
                />
              }
            />
            <MaterialSuggestions form={form} path={`materials.${index}`} />
            <FieldRow minWidth={110}>
              <TextField
                control={control}
                name={`materials.${index}.qty`}
                label="Quantity"
                kind="decimal"
              />
              <TextField
                control={control}
                name={`materials.${index}.unitCost`}
                label="Unit cost"
                kind="decimal"
              />
            </FieldRow>
          </Card>
        ))}
        <Button
          label="Add material"
          icon="add"
          variant="tinted"
          disabled={fields.length >= MAX_MATERIALS_PER_ENTRY}
          // The keyboard stays closed, because a suggestion usually needs no typing.
          onPress={() =>
            append({ desc: "", qty: "1", unitCost: "" }, { shouldFocus: false })
          }
        />
      </Stack>
    </Field>
  );
}
