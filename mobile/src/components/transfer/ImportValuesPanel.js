import { useState } from "react";
import { formatCount, formatNumber } from "@townkeep/domain/format.js";

import Button from "../ui/Button";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";
import { listValueChoices } from "./valueChoices";
import ValuePickerSheet from "./ValuePickerSheet";

const FIRST_VALUE_COUNT = 10;
const FIRST_NAME_COUNT = 4;
const PAGE_SIZE = 50;
const NAMED_RECORDS = {
  class: { listName: "assetClasses", nouns: ["new class", "new classes"] },
  workType: { listName: "workTypes", nouns: ["new work type"] },
};

/** Each distinct value of one field, with its count and what it becomes. `onChange(value, result)` corrects one. */
export default function ImportValuesPanel({
  fieldName,
  field,
  entries,
  onChange,
}) {
  const { listName, nouns } = NAMED_RECORDS[fieldName] ?? {};
  const [shownCount, setShownCount] = useState(
    listName || field.fallback ? FIRST_NAME_COUNT : FIRST_VALUE_COUNT,
  );
  const [editedValue, setEditedValue] = useState(null);
  const choices = listValueChoices(field);
  const newCount = entries.filter(({ isNew }) => isNew).length;

  function describeResult({ result, isNew }) {
    return isNew
      ? `New: ${result}`
      : (choices.find(({ value }) => value === result)?.label ?? result);
  }

  return (
    <Panel title={`${field.label} values`} icon="swap-horizontal-outline">
      {newCount > 0 && (
        <Typography variant="secondary">
          This adds {formatCount(newCount, ...nouns)}. Choose a value to use one
          that you have instead.
        </Typography>
      )}
      <Stack gap="sm">
        {entries.slice(0, shownCount).map((entry) => (
          <ListRow
            key={entry.value}
            title={entry.value}
            subtitle={`${formatCount(entry.count, "row")} → ${describeResult(entry)}`}
            onPress={() => setEditedValue(entry.value)}
          />
        ))}
      </Stack>
      {entries.length > shownCount && (
        <Button
          label={`Show more of ${formatNumber(entries.length)}`}
          variant="outlined"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {editedValue !== null && (
        <ValuePickerSheet
          title={`“${editedValue}” becomes`}
          choices={choices}
          listName={listName}
          onSelect={({ value }) => onChange(editedValue, value)}
          onClose={() => setEditedValue(null)}
        />
      )}
    </Panel>
  );
}
