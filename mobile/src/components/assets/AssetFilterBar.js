import { ASSET_TYPE_LABELS } from "@townkeep/domain/enums.js";
import pick from "lodash/pick";

import { useFeatureUsage } from "../../hooks/useFeatureUsage";
import {
  listRegisterFilters,
  NO_REGISTER_FILTERS,
} from "../../utils/assetFilters";
import { toOptions } from "../../utils/text";
import FilterBar from "../layout/FilterBar";
import Chip from "../ui/Chip";
import ChipChoice from "../ui/ChipChoice";
import ChipRow from "../ui/ChipRow";
import FilterChip from "../ui/FilterChip";
import AssetFilterSheet from "./AssetFilterSheet";

const TYPE_OPTIONS = [
  { value: undefined, label: "All" },
  ...toOptions(ASSET_TYPE_LABELS),
];

/** Search, the filter sheet, the type chips, and a removable chip for each other filter. */
export default function AssetFilterBar({ params, assetClasses, onChange }) {
  const hasSheet = useFeatureUsage().conditionRatings;
  const activeChips = listRegisterFilters(params, assetClasses).map(
    ({ label, names }) => (
      <FilterChip
        key={names[0]}
        label={label}
        onRemove={() => onChange(pick(NO_REGISTER_FILTERS, names))}
      />
    ),
  );
  const renderSheet = (onClose) => (
    <AssetFilterSheet
      filters={params}
      hasClasses={assetClasses.length > 0}
      onApply={onChange}
      onClose={onClose}
    />
  );

  return (
    <FilterBar
      searchLabel="Search assets"
      params={params}
      onChange={onChange}
      activeChips={activeChips}
      renderSheet={hasSheet ? renderSheet : undefined}
    >
      <ChipRow scrolls>
        <ChipChoice
          label="Type"
          options={TYPE_OPTIONS}
          value={params.type}
          onChange={(type) => onChange({ type })}
        />
        <Chip
          role="checkbox"
          label="Include archived"
          icon="archive-outline"
          isSelected={Boolean(params.archived)}
          onPress={() =>
            onChange({ archived: params.archived ? undefined : "true" })
          }
        />
      </ChipRow>
    </FilterBar>
  );
}
