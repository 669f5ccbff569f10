import { StyleSheet } from "react-native";
import {
  getLabel,
  PRIORITY_LABELS,
  WORK_ORDER_STATUS_LABELS,
} from "@townkeep/domain/enums.js";
import { isOverdue } from "@townkeep/domain/lifecycle.js";
import { formatOrderLocation } from "@townkeep/domain/format.js";

import { STATUS_APPEARANCE } from "../../constants/appearance";
import { tones } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { sizes, space } from "../../constants/spacing";
import { useFormat } from "../../hooks/useFormat";
import { describeFailedCount } from "../../utils/workOrders/orderStatus";
import {
  getAssigneeNames,
  getWorkOrderName,
  joinFacts,
} from "../../utils/text";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

export default function BoardCard({
  workOrder,
  showsAssignees = false,
  onPress,
}) {
  const { getToday } = useFormat();
  const { status, priority } = workOrder;
  const place = formatOrderLocation(workOrder);
  const isLate = isOverdue(workOrder, getToday());
  const failures = describeFailedCount(workOrder);
  const tone =
    isLate || failures ? "red" : (STATUS_APPEARANCE[status]?.tone ?? "grey");
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.card,
        {
          backgroundColor: tones[tone].fill,
          borderLeftColor: tones[tone].accent,
        },
      ]}
    >
      <Typography variant="tag" numberOfLines={3}>
        {getWorkOrderName(workOrder)}
      </Typography>
      {place ? (
        <Typography variant="caption" color="text" numberOfLines={2}>
          {place}
        </Typography>
      ) : null}
      <Typography variant="caption" tone={tone} numberOfLines={2}>
        {joinFacts(
          isLate ? "Overdue" : getLabel(WORK_ORDER_STATUS_LABELS, status),
          failures,
          ["urgent", "high"].includes(priority) &&
            getLabel(PRIORITY_LABELS, priority),
          showsAssignees && getAssigneeNames(workOrder),
        )}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    gap: 2,
    padding: space.sm,
    paddingRight: space.xs,
    borderRadius: corners.tag,
    borderLeftWidth: 3,
    userSelect: "none",
  },
});
