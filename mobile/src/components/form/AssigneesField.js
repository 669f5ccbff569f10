import { useController } from "react-hook-form";

import { useCrews } from "../../hooks/planning/useCrews";
import CrewChip from "../crews/CrewChip";
import MembersField from "./MembersField";

/** Edits `assigneeIds`. A crew's chip replaces them with its active members. */
export default function AssigneesField({ control, isRequired = false }) {
  const { field } = useController({ control, name: "assigneeIds" });
  const crewChips = useCrews().map(({ id, name, activeMemberIds }) => (
    <CrewChip
      key={id}
      name={name}
      recordIds={activeMemberIds}
      selectedIds={field.value}
      onPress={() => field.onChange(activeMemberIds)}
    />
  ));
  return (
    <MembersField
      control={control}
      name="assigneeIds"
      label="Assignees"
      emptyLabel={isRequired ? undefined : "Assign later"}
      leadingChips={crewChips}
    />
  );
}
