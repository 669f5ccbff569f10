import { useState } from "react";
import { getLabel, ROLE_LABELS } from "@townkeep/domain/enums.js";

import { usePickListSearch } from "../../hooks/usePickList";
import { getDisplayName, joinFacts } from "../../utils/text";
import OptionSheet from "../ui/OptionSheet";

function describeMember(member) {
  return {
    icon: "person-outline",
    title: getDisplayName(member),
    subtitle: joinFacts(
      getLabel(ROLE_LABELS, member.role),
      !member.active && "Deactivated",
    ),
  };
}

/** An OptionSheet of the staff who pass `isEligible`: by default, the active ones. */
export default function MemberPickerSheet({
  isEligible = (member) => member.active,
  ...sheetProps
}) {
  const [searchText, setSearchText] = useState("");
  const { query, items } = usePickListSearch("members", searchText);
  return (
    <OptionSheet
      {...sheetProps}
      list={{ query, items: items.filter(isEligible) }}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={describeMember}
    />
  );
}
