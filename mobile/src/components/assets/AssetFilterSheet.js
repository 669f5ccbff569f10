import { useWatch } from "react-hook-form";
import {
  CONDITION_LABELS,
  listAllFields,
} from "@townkeep/domain/assetClasses.js";
import {
  attributeFilterSchema,
  replaceBySchema,
} from "@townkeep/domain/schemas/assets.js";
import { allowBlank } from "@townkeep/domain/schemas/fields.js";
import { z } from "zod/v3";

import { useAssetClass } from "../../hooks/useAssets";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { NO_REGISTER_FILTERS } from "../../utils/assetFilters";
import CheckboxField from "../form/CheckboxField";
import ChipsField from "../form/ChipsField";
import FieldRow from "../form/FieldRow";
import PickerField from "../form/PickerField";
import SubmitButton from "../form/SubmitButton";
import TextField from "../form/TextField";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import AssetClassSelect from "./AssetClassSelect";
import AttributeField from "./AttributeField";

const CONDITIONS = Object.entries(CONDITION_LABELS).map(([id, name]) => ({
  id,
  name,
}));

const filterFormSchema = z
  .object({ replaceBy: allowBlank(replaceBySchema) })
  .passthrough();

function toFormValues({ classId, condition, attribute, replaceBy, orPoor }) {
  const { key = "", value = "" } =
    attributeFilterSchema.safeParse(attribute).data ?? {};
  return {
    classId: classId ?? null,
    conditions: condition?.split(",") ?? [],
    key,
    values: key ? { [key]: value } : {},
    replaceBy: replaceBy ?? "",
    orPoor: Boolean(orPoor),
  };
}

function toFilters({ classId, conditions, key, values, replaceBy, orPoor }) {
  const value = values[key]?.trim();
  return {
    classId: classId ?? undefined,
    condition: conditions.join() || undefined,
    attribute: value ? `${key}:${value}` : undefined,
    replaceBy: replaceBy ? String(replaceBy) : undefined,
    orPoor: replaceBy && orPoor ? "true" : undefined,
  };
}

function FieldValueFilter({ control }) {
  const [classId, key] = useWatch({ control, name: ["classId", "key"] });
  const fields = listAllFields(useAssetClass(classId));
  const field = fields.find((candidate) => candidate.key === key);
  if (fields.length === 0) return null;
  const options = fields.map((option) => ({
    value: option.key,
    label: option.label,
  }));
  return (
    <FieldRow minWidth={200}>
      <PickerField
        control={control}
        name="key"
        label="Field"
        options={[{ value: "", label: "Any field" }, ...options]}
      />
      {field && (
        <AttributeField
          key={key}
          control={control}
          name={`values.${key}`}
          label="Value"
          field={field}
          blankLabel="Any value"
        />
      )}
    </FieldRow>
  );
}

/** Without `hasClasses` it offers the condition alone, since the other filters need a class. */
export default function AssetFilterSheet({
  filters,
  hasClasses,
  onApply,
  onClose,
}) {
  function applyFilters(newFilters) {
    onClose();
    onApply(newFilters);
  }

  const form = useSchemaForm({
    schema: filterFormSchema,
    defaultValues: toFormValues(filters),
    save: (values) => applyFilters(toFilters(values)),
  });
  const { control } = form;
  const replaceBy = useWatch({ control, name: "replaceBy" });

  const footer = (
    <>
      <Button
        label="Reset"
        variant="quiet"
        onPress={() => applyFilters(NO_REGISTER_FILTERS)}
      />
      <SubmitButton form={form} label="Apply filters" grow />
    </>
  );
  return (
    <Sheet
      title="Filter assets"
      icon="options"
      onClose={onClose}
      footer={footer}
    >
      <ChipsField
        control={control}
        name="conditions"
        label="Condition"
        records={CONDITIONS}
      />
      {hasClasses && (
        <>
          <AssetClassSelect
            control={control}
            placeholder="Any class"
            hint="Choose one to filter by its fields."
            pickerProps={{ includesArchived: true }}
            onChange={() => form.setValue("key", "")}
          />
          <FieldValueFilter control={control} />
          <TextField
            control={control}
            name="replaceBy"
            label="Due for replacement by"
            kind="integer"
            placeholder="Year"
          />
        </>
      )}
      {replaceBy ? (
        <CheckboxField
          control={control}
          name="orPoor"
          label="Or in poor condition"
          hint="Adds assets rated poor or critical, whatever their age."
        />
      ) : null}
    </Sheet>
  );
}
