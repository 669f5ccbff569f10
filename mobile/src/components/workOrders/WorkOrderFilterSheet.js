import { useState } from "react";
import {
  CATEGORY_LABELS,
  WORK_ORDER_STATUS_LABELS,
} from "@townkeep/domain/enums.js";
import xor from "lodash/xor";

import { useFilterNames } from "../../hooks/useFilterNames";
import { toOptions } from "../../utils/text";
import {
  ATTENTION_FILTER_LABELS,
  NO_FILTERS,
} from "../../utils/workOrderFilters";
import { DateTimeControl } from "../form/DateField";
import Field from "../form/Field";
import FieldRow from "../form/FieldRow";
import SelectControl from "../form/SelectControl";
import AssetPickerSheet from "../records/AssetPickerSheet";
import MemberPickerSheet from "../records/MemberPickerSheet";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import ChipChoice from "../ui/ChipChoice";
import ChipRow from "../ui/ChipRow";
import Sheet from "../ui/Sheet";

const CATEGORY_OPTIONS = [
  { value: undefined, label: "Any" },
  ...toOptions(CATEGORY_LABELS),
];

function AnyMemberPickerSheet(sheetProps) {
  return <MemberPickerSheet {...sheetProps} isEligible={() => true} />;
}

export default function WorkOrderFilterSheet({
  filters,
  isOffice,
  onApply,
  onClose,
}) {
  const [draft, setDraft] = useState(filters);
  const { assigneeName, assetName } = useFilterNames(draft);
  const statuses = draft.status?.split(",") ?? [];
  const isRangeReversed =
    Boolean(draft.from && draft.to) && draft.to < draft.from;
  const setFilter = (name, value) =>
    setDraft({ ...draft, [name]: value || undefined });

  function applyFilters(newFilters) {
    onClose();
    onApply({ ...NO_FILTERS, ...newFilters });
  }

  const footer = (
    <>
      <Button label="Reset" variant="quiet" onPress={() => applyFilters({})} />
      <Button
        label="Apply filters"
        grow
        disabled={isRangeReversed}
        onPress={() => applyFilters(draft)}
      />
    </>
  );
  return (
    <Sheet
      title="Filter work orders"
      icon="options"
      onClose={onClose}
      footer={footer}
    >
      <Field label="Status">
        <ChipRow>
          {toOptions(WORK_ORDER_STATUS_LABELS).map(({ value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              isSelected={statuses.includes(value)}
              onPress={() => setFilter("status", xor(statuses, [value]).join())}
            />
          ))}
          {toOptions(ATTENTION_FILTER_LABELS)
            .filter(({ value }) => isOffice || value !== "unassigned")
            .map(({ value, label }) => (
              <Chip
                key={value}
                role="checkbox"
                label={label}
                isSelected={Boolean(draft[value])}
                onPress={() => setFilter(value, !draft[value] && "true")}
              />
            ))}
        </ChipRow>
      </Field>
      <Field label="Category">
        <ChipChoice
          label="Category"
          options={CATEGORY_OPTIONS}
          value={draft.category}
          onChange={(category) => setFilter("category", category)}
        />
      </Field>
      {isOffice && (
        <FieldRow minWidth={200}>
          <SelectControl
            label="Assignee"
            icon="person-outline"
            placeholder="Anyone"
            selectedName={assigneeName}
            PickerSheet={AnyMemberPickerSheet}
            onChange={(member) => setFilter("assigneeId", member?.id)}
          />
          <SelectControl
            label="Asset"
            icon="cube-outline"
            placeholder="Any asset"
            selectedName={assetName}
            PickerSheet={AssetPickerSheet}
            onChange={(asset) => setFilter("assetId", asset?.id)}
          />
        </FieldRow>
      )}
      <FieldRow minWidth={200}>
        <DateTimeControl
          label="Created from"
          value={draft.from}
          isClearable
          onChange={(date) => setFilter("from", date)}
        />
        <DateTimeControl
          label="Created to"
          value={draft.to}
          isClearable
          error={isRangeReversed && "This is before the first date."}
          onChange={(date) => setFilter("to", date)}
        />
      </FieldRow>
    </Sheet>
  );
}
