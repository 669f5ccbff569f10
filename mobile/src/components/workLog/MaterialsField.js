import { useState } from "react";
import { MAX_MATERIALS_PER_ENTRY } from "@townkeep/domain/limits.js";
import { useFieldArray, useWatch } from "react-hook-form";

import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useFormat } from "../../hooks/useFormat";
import { useHasStockItems } from "../../hooks/workLog/useHasStockItems";
import { usePickListSearch } from "../../hooks/usePickList";
import { joinFacts } from "../../utils/text";
import Field from "../form/Field";
import FieldRow from "../form/FieldRow";
import TextField from "../form/TextField";
import StockItemPickerSheet from "../stock/StockItemPickerSheet";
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
  const { items } = usePickListSearch(
    "materials",
    useDebouncedValue(description),
  );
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

function FreeTextMaterial({ form, index, onRemove }) {
  const { control } = form;
  const path = `materials.${index}`;
  return (
    <Card role="group" aria-label={`Material ${index + 1}`}>
      <TextField
        control={control}
        name={`${path}.desc`}
        label="Description"
        trailing={
          <IconButton
            icon="trash-outline"
            label="Remove material"
            onPress={onRemove}
          />
        }
      />
      <MaterialSuggestions form={form} path={path} />
      <FieldRow minWidth={110}>
        <TextField
          control={control}
          name={`${path}.qty`}
          label="Quantity"
          kind="decimal"
        />
        <TextField
          control={control}
          name={`${path}.unitCost`}
          label="Unit cost"
          kind="decimal"
        />
      </FieldRow>
    </Card>
  );
}

function ListedMaterial({ form, index, material: { desc, unit }, onRemove }) {
  return (
    <TextField
      control={form.control}
      name={`materials.${index}.qty`}
      label={`${desc} (${unit})`}
      kind="decimal"
      icon="cube-outline"
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Remove ${desc}`}
          onPress={onRemove}
        />
      }
    />
  );
}

export default function MaterialsField({ form }) {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: "materials",
  });
  const hasStockItems = useHasStockItems();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // The keyboard stays closed, because a suggestion usually needs no typing.
  function addMaterial(material) {
    append({ ...material, qty: "1" }, { shouldFocus: false });
  }

  const addFreeText = () => addMaterial({ desc: "", unitCost: "" });

  return (
    <Field label="Materials">
      <Stack gap="sm">
        {fields.map((material, index) => {
          const Material = material.stockItemId
            ? ListedMaterial
            : FreeTextMaterial;
          return (
            <Material
              key={material.id}
              form={form}
              index={index}
              material={material}
              onRemove={() => remove(index)}
            />
          );
        })}
        <Button
          label="Add material"
          icon="add"
          variant="tinted"
          disabled={fields.length >= MAX_MATERIALS_PER_ENTRY}
          onPress={hasStockItems ? () => setIsPickerOpen(true) : addFreeText}
        />
      </Stack>
      {isPickerOpen && (
        <StockItemPickerSheet
          title="Choose a material"
          otherAction={{ label: "Something else", onPress: addFreeText }}
          onSelect={({ id, name, unit, unitCost }) =>
            addMaterial({ stockItemId: id, desc: name, unit, unitCost })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
