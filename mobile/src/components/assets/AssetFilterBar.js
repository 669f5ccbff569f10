import { useState } from "react";
import { ASSET_TYPE_LABELS } from "@townkeep/domain/enums.js";
import pick from "lodash/pick";

import { useFeatureUsage } from "../../hooks/useFeatureUsage";
import { useIsWide } from "../../hooks/useIsWide";
import {
  listRegisterFilters,
  NO_REGISTER_FILTERS,
} from "../../utils/assetFilters";
import { toOptions } from "../../utils/text";
import ListToolbar from "../layout/ListToolbar";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import ChipChoice from "../ui/ChipChoice";
import ChipRow from "../ui/ChipRow";
import AssetFilterSheet from "./AssetFilterSheet";

const TYPE_OPTIONS = [
  { value: undefined, label: "All" },
  ...toOptions(ASSET_TYPE_LABELS),
];

/** Search, the filter sheet, the type chips, and a removable chip for each other filter. */
export default function AssetFilterBar({ params, assetClasses, onChange }) {
  const isWide = useIsWide();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeFilters = listRegisterFilters(params, assetClasses);
  const hasSheet = useFeatureUsage().conditionRatings;

  return (
    <>
      <ListToolbar
        searchLabel="Search assets"
        params={params}
        onChange={onChange}
        hasMap
      >
        {hasSheet && (
          <Button
            label={isWide ? "Filters" : undefined}
            aria-label="Filters"
            icon="options"
            variant={activeFilters.length > 0 ? "primary" : "outlined"}
            isTall
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListToolbar>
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
      {activeFilters.length > 0 && (
        <ChipRow scrolls>
          {activeFilters.map(({ label, names }) => (
            <Chip
              key={names[0]}
              label={label}
              aria-label={`Remove filter: ${label}`}
              icon="close"
              isSelected
              onPress={() => onChange(pick(NO_REGISTER_FILTERS, names))}
            />
          ))}
        </ChipRow>
      )}
      {isSheetOpen && (
        <AssetFilterSheet
          filters={params}
          hasClasses={assetClasses.length > 0}
          onApply={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
