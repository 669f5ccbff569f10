import { useState } from "react";
import { WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";
import pick from "lodash/pick";

import { useIsWide } from "../../hooks/useIsWide";
import { toOptions } from "../../utils/text";
import {
  FILTER_NAMES,
  UNFINISHED_FILTER,
} from "../../utils/workOrders/workOrderFilters";
import ListToolbar from "../layout/ListToolbar";
import Button from "../ui/Button";
import ChipChoice from "../ui/ChipChoice";
import ChipRow from "../ui/ChipRow";
import OrderFilterChip from "./OrderFilterChip";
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
  const hasStatusChip = STATUS_OPTIONS.some(
    ({ value }) => value === params.status,
  );

  const activeFilters = FILTER_NAMES.filter(
    (name) => params[name] && !(name === "status" && hasStatusChip),
  );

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
            <OrderFilterChip
              key={name}
              name={name}
              value={params[name]}
              onRemove={() => onChange({ [name]: undefined })}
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
