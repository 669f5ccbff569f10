import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@townkeep/domain/format.js";

import { useApiQuery } from "../../hooks/useApiQuery";
import Banner from "../ui/Banner";

function describeAssignments({ workOrderCount, scheduleCount }) {
  return [
    workOrderCount > 0 && formatCount(workOrderCount, "unfinished work order"),
    scheduleCount > 0 && formatCount(scheduleCount, "schedule"),
  ]
    .filter(Boolean)
    .join(" and ");
}

export default function DeactivatedAssigneeBanners() {
  const navigation = useNavigation();
  const { data } = useApiQuery("listDeactivatedAssignees");
  return data?.items.map((assignee) => (
    <Banner
      key={assignee.id}
      tone="amber"
      message={`${assignee.name} is deactivated, but still on ${describeAssignments(assignee)}.`}
      action={{
        label: "Reassign",
        onPress: () => navigation.navigate("EditMember", { id: assignee.id }),
      }}
    />
  ));
}
