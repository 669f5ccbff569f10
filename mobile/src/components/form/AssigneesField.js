import sortBy from "lodash/sortBy";
import { useWatch } from "react-hook-form";

import { usePickList } from "../../hooks/usePickList";
import MemberPickerSheet from "../records/MemberPickerSheet";
import ChipsField from "./ChipsField";

/** Edits `assigneeIds`. A deactivated member shows only while still assigned. */
export default function AssigneesField({ control, isRequired = false }) {
  const assigneeIds = useWatch({ control, name: "assigneeIds" });
  const members = usePickList("members").items.filter(
    (member) => member.active || assigneeIds.includes(member.id),
  );
  return (
    <ChipsField
      control={control}
      name="assigneeIds"
      label="Assignees"
      emptyLabel={isRequired ? undefined : "Assign later"}
      records={sortBy(members, (member) => member.role !== "field")}
      PickerSheet={MemberPickerSheet}
    />
  );
}
