import { useState } from "react";
import {
  CATEGORY_LABELS,
  WORK_ORDER_STATUS_LABELS,
} from "@townkeep/domain/enums.js";
import { formatCalendarDate } from "@townkeep/domain/format.js";
import { workOrderListQuerySchema } from "@townkeep/domain/schemas/workOrders.js";
import pick from "lodash/pick";

import { useFilterNames } from "../../hooks/useFilterNames";
import { useIsWide } from "../../hooks/useIsWide";
import { toOptions } from "../../utils/text";
import {
  ATTENTION_FILTER_LABELS,
  FILTER_NAMES,
  UNFINISHED_FILTER,
} from "../../utils/workOrderFilters";
import ListToolbar from "../layout/ListToolbar";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import ChipChoice from "../ui/ChipChoice";
import ChipRow from "../ui/ChipRow";
import WorkOrderFilterSheet from "./WorkOrderFilterSheet";

const STATUS_OPTIONS = [
  { value: undefined, label: "All" },
  { value: UNFINISHED_FILTER, label: "Unfinished" },
  ...toOptions(WORK_ORDER_STATUS_LABELS),
];

/** Search, the filter sheet, the status chips, and a removable chip for each other filter. */
export default function WorkOrderFilterBar({ params, isOffice, onChange }) {
  const isWide = useIsWide();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { assigneeName, assetName } = useFilterNames(params);
  const hasStatusChip = STATUS_OPTIONS.some(
    ({ value }) => value === params.status,
  );

  const labelByFilter = {
    ...ATTENTION_FILTER_LABELS,
    status: params.status
      ?.split(",")
      .map((status) => WORK_ORDER_STATUS_LABELS[status])
      .join(", "),
    category: CATEGORY_LABELS[params.category],
    assigneeId: assigneeName,
    assetId: assetName,
    scheduleId: "One schedule",
    from: params.from && `From ${formatCalendarDate(params.from)}`,
    to: params.to && `To ${formatCalendarDate(params.to)}`,
  };
  const activeFilters = FILTER_NAMES.filter(
    (name) => params[name] && !(name === "status" && hasStatusChip),
  );

  // A mistyped link can hold a value that the server refuses. Its chip still removes it.
  function getFilterLabel(name) {
    const { success } = workOrderListQuerySchema.safeParse(pick(params, name));
    return success ? labelByFilter[name] : "Unknown filter";
  }

  return (
    <>
      <ListToolbar
        searchLabel="Search work orders"
        params={params}
        onChange={onChange}
        hasMap
      >
        <Button
          label={isWide ? "Filters" : undefined}
          aria-label="Filters"
          icon="options"
          variant={activeFilters.length > 0 ? "primary" : "outlined"}
          isTall
          onPress={() => setIsSheetOpen(true)}
        />
      </ListToolbar>
      <ChipChoice
        label="Status"
        scrolls
        options={STATUS_OPTIONS}
        value={params.status}
        onChange={(status) => onChange({ status })}
      />
      {activeFilters.length > 0 && (
        <ChipRow scrolls>
          {activeFilters.map((name) => (
            <Chip
              key={name}
              label={getFilterLabel(name)}
              aria-label={`Remove filter: ${getFilterLabel(name)}`}
              icon="close"
              isSelected
              onPress={() => onChange({ [name]: undefined })}
            />
          ))}
        </ChipRow>
      )}
      {isSheetOpen && (
        <WorkOrderFilterSheet
          filters={pick(params, FILTER_NAMES)}
          isOffice={isOffice}
          onApply={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
