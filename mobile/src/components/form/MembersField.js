import sortBy from "lodash/sortBy";
import { useWatch } from "react-hook-form";

import { usePickList } from "../../hooks/usePickList";
import MemberPickerSheet from "../records/MemberPickerSheet";
import ChipsField from "./ChipsField";

/** A ChipsField of the staff, field workers first. A deactivated member shows only while still selected. */
export default function MembersField({ control, name, ...chipsProps }) {
  const selectedIds = useWatch({ control, name });
  const members = usePickList("members").items.filter(
    (member) => member.active || selectedIds.includes(member.id),
  );
  return (
    <ChipsField
      {...chipsProps}
      control={control}
      name={name}
      records={sortBy(members, (member) => member.role !== "field")}
      PickerSheet={MemberPickerSheet}
    />
  );
}
