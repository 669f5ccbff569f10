import { useState } from "react";

import {
  FILTER_FIELDS,
  NO_FILTERS,
} from "../../utils/workOrders/workOrderFilters";
import { DateTimeControl, getDateError } from "../form/DateField";
import Field from "../form/Field";
import FieldRow from "../form/FieldRow";
import Button from "../ui/Button";
import ChipRow from "../ui/ChipRow";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import OrderFieldFilter from "./OrderFieldFilter";

function getRangeErrors({ from, to }) {
  const errors = { from: getDateError(from), to: getDateError(to) };
  if (errors.from || errors.to) return errors;
  return from && to && to < from
    ? { to: "This is before the first date." }
    : null;
}

export default function WorkOrderFilterSheet({
  filters,
  isOffice,
  onApply,
  onClose,
}) {
  const [draft, setDraft] = useState(filters);
  const rangeErrors = getRangeErrors(draft);
  const setFilter = (name, value) =>
    setDraft({ ...draft, [name]: value || undefined });

  function applyFilters(newFilters) {
    onClose();
    onApply({ ...NO_FILTERS, ...newFilters });
  }

  function renderFilters(kind) {
    return Object.entries(FILTER_FIELDS)
      .filter(
        ([, field]) =>
          field.kind === kind &&
          !field.isLinkOnly &&
          (isOffice || !field.isOfficeOnly),
      )
      .map(([name, field]) => (
        <OrderFieldFilter
          key={name}
          field={field}
          value={draft[name]}
          onChange={(value) => setFilter(name, value)}
        />
      ));
  }

  const footer = (
    <>
      <Button label="Reset" variant="quiet" onPress={() => applyFilters({})} />
      <Button
        label="Apply filters"
        grow
        disabled={Boolean(rangeErrors)}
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
      {renderFilters("choice")}
      <Field label="Needs attention">
        <ChipRow>{renderFilters("flag")}</ChipRow>
      </Field>
      <Row gap="md" wrap>
        {renderFilters("record")}
      </Row>
      <FieldRow minWidth={200}>
        <DateTimeControl
          label="Created from"
          value={draft.from}
          isClearable
          error={rangeErrors?.from}
          onChange={(date) => setFilter("from", date)}
        />
        <DateTimeControl
          label="Created to"
          value={draft.to}
          isClearable
          error={rangeErrors?.to}
          onChange={(date) => setFilter("to", date)}
        />
      </FieldRow>
    </Sheet>
  );
}
