import { useState } from "react";
import unionBy from "lodash/unionBy";
import xor from "lodash/xor";
import { useController } from "react-hook-form";

import { getDisplayName } from "../../utils/text";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";
import Field from "./Field";

/**
 * Chooses among `records` (`{ id, name, isUnavailable }`) with one tap each. The value is an array of ids, or
 * one id with `isSingle`. Records past `maxChips` are reached through `PickerSheet`, and
 * `onPick(record)` reports one that was chosen there. `emptyLabel` adds a chip for choosing none.
 * With `foldedToIds`, only those records are offered until the Add chip is pressed.
 * `leadingChips` stand before the records' own.
 */
export default function ChipsField({
  control,
  name,
  label,
  hint,
  records,
  maxChips = 10,
  PickerSheet,
  onPick,
  emptyLabel,
  foldedToIds,
  leadingChips,
  isSingle = false,
}) {
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [wasUnfolded, setWasUnfolded] = useState(false);
  const isFolded = Boolean(foldedToIds) && !wasUnfolded;
  const selectedIds = isSingle ? [field.value] : field.value;
  const selectedRecords = records.filter(({ id }) => selectedIds.includes(id));
  const availableRecords = records.filter((record) => !record.isUnavailable);
  const offeredRecords = [
    ...availableRecords.filter(({ id }) => foldedToIds?.includes(id)),
    ...availableRecords.slice(0, isFolded ? 0 : maxChips),
  ];
  const shownRecords = unionBy(offeredRecords, selectedRecords, "id");
  const hasMore = records.length > shownRecords.length;

  function handleToggle({ id }) {
    field.onChange(isSingle ? id : xor(selectedIds, [id]));
  }

  function handlePick(record) {
    onPick?.(record);
    handleToggle(record);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipRow role="group" aria-label={label}>
        {emptyLabel ? (
          <Chip
            role="checkbox"
            label={emptyLabel}
            isSelected={selectedIds.length === 0}
            onPress={() => field.onChange([])}
          />
        ) : null}
        {leadingChips}
        {shownRecords.map((record) => (
          <Chip
            key={record.id}
            role={isSingle ? "radio" : "checkbox"}
            label={getDisplayName(record)}
            icon={
              selectedIds.includes(record.id)
                ? "checkmark-circle"
                : "ellipse-outline"
            }
            isSelected={selectedIds.includes(record.id)}
            onPress={() => handleToggle(record)}
          />
        ))}
        {hasMore && isFolded && (
          <Chip
            label={`Add ${label.toLowerCase()}`}
            icon="add"
            onPress={() => setWasUnfolded(true)}
          />
        )}
        {hasMore && !isFolded && (
          <Chip
            label="More…"
            aria-label={`More ${label.toLowerCase()}`}
            icon="search"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ChipRow>
      {isPickerOpen && (
        <PickerSheet
          title={label}
          selectedIds={isSingle ? undefined : selectedIds}
          onSelect={handlePick}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
