import { WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";
import pick from "lodash/pick";

import { toOptions } from "../../utils/text";
import {
  FILTER_NAMES,
  UNFINISHED_FILTER,
} from "../../utils/workOrders/workOrderFilters";
import FilterBar from "../layout/FilterBar";
import ChipChoice from "../ui/ChipChoice";
import OrderFilterChip from "./OrderFilterChip";
import WorkOrderFilterSheet from "./WorkOrderFilterSheet";

const STATUS_OPTIONS = [
  { value: undefined, label: "All" },
  { value: UNFINISHED_FILTER, label: "Unfinished" },
  ...toOptions(WORK_ORDER_STATUS_LABELS),
];

/** Search, the filter sheet, the status chips, and a removable chip for each other filter. */
export default function WorkOrderFilterBar({ params, isOffice, onChange }) {
  const hasStatusChip = STATUS_OPTIONS.some(
    ({ value }) => value === params.status,
  );
  const activeChips = FILTER_NAMES.filter(
    (name) => params[name] && !(name === "status" && hasStatusChip),
  ).map((name) => (
    <OrderFilterChip
      key={name}
      name={name}
      value={params[name]}
      onRemove={() => onChange({ [name]: undefined })}
    />
  ));
  const renderSheet = (onClose) => (
    <WorkOrderFilterSheet
      filters={pick(params, FILTER_NAMES)}
      isOffice={isOffice}
      onApply={onChange}
      onClose={onClose}
    />
  );

  return (
    <FilterBar
      searchLabel="Search work orders"
      params={params}
      onChange={onChange}
      activeChips={activeChips}
      renderSheet={renderSheet}
    >
      <ChipChoice
        label="Status"
        scrolls
        options={STATUS_OPTIONS}
        value={params.status}
        onChange={(status) => onChange({ status })}
      />
    </FilterBar>
  );
}
