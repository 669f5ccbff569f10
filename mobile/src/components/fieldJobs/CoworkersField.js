import { useState } from "react";
import sortBy from "lodash/sortBy";
import without from "lodash/without";
import { useController } from "react-hook-form";

import { useCrews } from "../../hooks/planning/useCrews";
import { usePickListSearch } from "../../hooks/usePickList";
import { useSession } from "../../hooks/useSession";
import { getDisplayName } from "../../utils/text";
import CrewChip from "../crews/CrewChip";
import ChipsField from "../form/ChipsField";
import OptionSheet from "../ui/OptionSheet";

function useCoworkers(searchText) {
  const { member } = useSession();
  const { query, items } = usePickListSearch("coworkers", searchText);
  return { query, items: items.filter(({ id }) => id !== member.id) };
}

function CoworkerPickerSheet(sheetProps) {
  const [searchText, setSearchText] = useState("");
  return (
    <OptionSheet
      {...sheetProps}
      list={useCoworkers(searchText)}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={(coworker) => ({ title: getDisplayName(coworker) })}
    />
  );
}

/**
 * Edits `coworkerIds`. The member's own crews, and the people in them, come first. A crew's chip
 * also sets `equipmentIds`.
 */
export default function CoworkersField({ control }) {
  const { member } = useSession();
  const { field } = useController({ control, name: "coworkerIds" });
  const equipmentField = useController({ control, name: "equipmentIds" }).field;
  const coworkers = useCoworkers().items;
  const ownCrews = useCrews().filter(
    ({ activeMemberIds }) =>
      activeMemberIds.length > 1 && activeMemberIds.includes(member.id),
  );
  if (coworkers.length === 0) return null;

  const crewMemberIds = ownCrews.flatMap((crew) => crew.activeMemberIds);
  const crewChips = ownCrews.map((crew) => {
    const coworkerIds = without(crew.activeMemberIds, member.id);

    function handlePress() {
      field.onChange(coworkerIds);
      equipmentField.onChange(crew.equipmentIds);
    }

    return (
      <CrewChip
        key={crew.id}
        name={crew.name}
        recordIds={coworkerIds}
        selectedIds={field.value}
        onPress={handlePress}
      />
    );
  });
  return (
    <ChipsField
      control={control}
      name="coworkerIds"
      label="Who is with you"
      emptyLabel="Just me"
      leadingChips={crewChips}
      records={sortBy(coworkers, ({ id }) => !crewMemberIds.includes(id))}
      maxChips={6}
      PickerSheet={CoworkerPickerSheet}
    />
  );
}
