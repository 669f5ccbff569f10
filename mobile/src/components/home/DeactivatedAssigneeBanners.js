import { useNavigation } from "@react-navigation/native";

import { useApiQuery } from "../../hooks/useApiQuery";
import { describeAssignments } from "../../utils/text";
import Banner from "../ui/Banner";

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
