import { useState } from "react";
import {
  ASSET_TYPE_LABELS,
  CATEGORY_BY_ASSET_TYPE,
  getLabel,
} from "@townkeep/domain/enums.js";

import { CATEGORY_APPEARANCE } from "../../constants/appearance";
import { usePickListSearch } from "../../hooks/usePickList";
import OptionSheet from "../ui/OptionSheet";

/** ListRow props for a class. */
export function describeAssetClass({ name, type }) {
  return {
    ...CATEGORY_APPEARANCE[CATEGORY_BY_ASSET_TYPE[type]],
    title: name,
    subtitle: getLabel(ASSET_TYPE_LABELS, type),
  };
}

export default function AssetClassPickerSheet({
  includesArchived = false,
  ...sheetProps
}) {
  const [searchText, setSearchText] = useState("");
  const { query, items } = usePickListSearch("assetClasses", searchText);
  return (
    <OptionSheet
      {...sheetProps}
      list={{
        query,
        items: items.filter(({ archived }) => includesArchived || !archived),
      }}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={describeAssetClass}
    />
  );
}
