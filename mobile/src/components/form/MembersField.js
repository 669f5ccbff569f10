import sortBy from "lodash/sortBy";
import { useWatch } from "react-hook-form";

import { usePickList } from "../../hooks/usePickList";
import MemberPickerSheet from "../records/MemberPickerSheet";
import ChipsField from "./ChipsField";

const LOAD_FAILURE_HINT =
  "The staff list could not be loaded. Townkeep keeps trying.";

/** A ChipsField of the staff, field workers first. A deactivated member shows only while still selected. */
export default function MembersField({ control, name, hint, ...chipsProps }) {
  const selectedIds = useWatch({ control, name });
  const { query, items } = usePickList("members");
  const members = items.filter(
    (member) => member.active || selectedIds.includes(member.id),
  );
  return (
    <ChipsField
      {...chipsProps}
      control={control}
      name={name}
      hint={query.error && !query.data ? LOAD_FAILURE_HINT : hint}
      records={sortBy(members, (member) => member.role !== "field")}
      PickerSheet={MemberPickerSheet}
    />
  );
}
