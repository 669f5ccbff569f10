import { workOrderFilterSchema } from "@townkeep/domain/schemas/workOrders.js";

import { useRecordName } from "../../hooks/useRecordName";
import {
  describeFilter,
  FILTER_FIELDS,
} from "../../utils/workOrders/workOrderFilters";
import FilterChip from "../ui/FilterChip";

/** Names the `value` of the work order filter `name`, and removes it when pressed. */
export default function OrderFilterChip({ name, value, onRemove }) {
  const field = FILTER_FIELDS[name];
  // A mistyped link can hold a value that the server refuses. Its chip still removes it.
  const isValid = workOrderFilterSchema.shape[name].safeParse(value).success;
  const recordName = useRecordName(field, isValid && value);
  const label = isValid
    ? (recordName ?? describeFilter(field, value))
    : "Unknown filter";
  return <FilterChip label={label} onRemove={onRemove} />;
}
