import { useState } from "react";
import { useController } from "react-hook-form";
import {
  buildFieldKey,
  FIELD_KIND_LABELS,
  listRetiredFields,
  MAX_FIELDS_PER_CLASS,
} from "@townkeep/domain/assetClasses.js";
import { getLabel } from "@townkeep/domain/enums.js";
import map from "lodash/map";
import truncate from "lodash/truncate";
import without from "lodash/without";

import { joinFacts } from "../../utils/text";
import Field from "../form/Field";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";
import ClassFieldSheet from "./ClassFieldSheet";

const NEW_FIELD = { label: "", kind: "text" };
const CHOICES_EXCERPT_LENGTH = 80;

function describeField({ label, kind, choices }) {
  return {
    title: label,
    subtitle: joinFacts(
      getLabel(FIELD_KIND_LABELS, kind),
      truncate(choices?.join(", "), { length: CHOICES_EXCERPT_LENGTH }),
    ),
  };
}

function findByLabel(fields, label) {
  return fields.find(
    (field) => field.label.toLowerCase() === label.toLowerCase(),
  );
}

/** Edits the `fields` of a class's form. `assetClass` is the stored record, when one is edited. */
export default function ClassFieldsField({ control, assetClass }) {
  const {
    field: { value: fields, onChange },
    fieldState: { error },
  } = useController({ control, name: "fields" });
  const [editedField, setEditedField] = useState(null);
  const retiredFields = listRetiredFields(assetClass, fields);
  const isFull = fields.length >= MAX_FIELDS_PER_CLASS;

  function handleSave(values) {
    if (values.key) {
      onChange(
        fields.map((field) => (field.key === values.key ? values : field)),
      );
      return;
    }
    // A new field with the name of a retired one brings its values back.
    const key =
      findByLabel(retiredFields, values.label)?.key ??
      buildFieldKey(values.label, map([...fields, ...retiredFields], "key"));
    onChange([...fields, { ...values, key }]);
  }

  const renderCurrentField = (field) => (
    <ListRow
      key={field.key}
      {...describeField(field)}
      trailing={
        <>
          <IconButton
            icon="pencil"
            label={`Edit ${field.label}`}
            onPress={() => setEditedField(field)}
          />
          <IconButton
            icon="archive-outline"
            label={`Retire ${field.label}`}
            onPress={() => onChange(without(fields, field))}
          />
        </>
      }
    />
  );
  const renderRetiredField = (field) => (
    <ListRow
      key={field.key}
      title={field.label}
      subtitle="Retired. Assets keep their values."
      trailing={
        <Button
          label="Restore"
          aria-label={`Restore ${field.label}`}
          variant="link"
          disabled={isFull || Boolean(findByLabel(fields, field.label))}
          onPress={() => onChange([...fields, field])}
        />
      }
    />
  );
  return (
    <Field
      label="Fields"
      hint={`What you record about each asset, up to ${MAX_FIELDS_PER_CLASS}. Renaming or retiring a field loses no value.`}
      error={error?.message}
    >
      <Card>
        {fields.map(renderCurrentField)}
        {retiredFields.map(renderRetiredField)}
        <Button
          label="Add a field"
          icon="add"
          variant="tinted"
          disabled={isFull}
          onPress={() => setEditedField(NEW_FIELD)}
        />
      </Card>
      {editedField && (
        <ClassFieldSheet
          field={editedField}
          isLabelTaken={(label) =>
            findByLabel(
              fields.filter(({ key }) => key !== editedField.key),
              label,
            )
          }
          onSave={handleSave}
          onClose={() => setEditedField(null)}
        />
      )}
    </Field>
  );
}
