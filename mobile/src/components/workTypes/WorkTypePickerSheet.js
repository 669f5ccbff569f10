import { useState } from "react";
import { CATEGORY_LABELS, getLabel } from "@townkeep/domain/enums.js";
import { formatCount } from "@townkeep/domain/format.js";

import { CATEGORY_APPEARANCE } from "../../constants/appearance";
import { usePickListSearch } from "../../hooks/usePickList";
import { joinFacts } from "../../utils/text";
import OptionSheet from "../ui/OptionSheet";

export function describeTarget({ targetDays }) {
  if (targetDays === null) return "";
  return targetDays === 0
    ? "Same day"
    : `Within ${formatCount(targetDays, "day")}`;
}

function describeWorkType(workType) {
  return {
    ...CATEGORY_APPEARANCE[workType.category],
    title: workType.name,
    subtitle: joinFacts(
      getLabel(CATEGORY_LABELS, workType.category),
      describeTarget(workType),
    ),
  };
}

export default function WorkTypePickerSheet(sheetProps) {
  const [searchText, setSearchText] = useState("");
  const { query, items } = usePickListSearch("workTypes", searchText);
  return (
    <OptionSheet
      {...sheetProps}
      list={{ query, items: items.filter((workType) => !workType.archived) }}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={describeWorkType}
    />
  );
}
