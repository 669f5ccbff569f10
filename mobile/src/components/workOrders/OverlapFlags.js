import { useNavigation } from "@react-navigation/native";
import groupBy from "lodash/groupBy";
import keyBy from "lodash/keyBy";
import uniq from "lodash/uniq";

import { useFormat } from "../../hooks/useFormat";
import { getTimeRecordName } from "../../utils/text";
import Banner from "../ui/Banner";

const MAX_BANNERS = 3;
const MAX_NAMED_SPANS = 2;

/** Tells the office whose hours on this order overlap other hours, with a banner per other order. */
export default function OverlapFlags({ workOrder }) {
  const navigation = useNavigation();
  const { formatSpan } = useFormat();
  const { overlaps = [], logEntries, equipmentUses } = workOrder;
  const recordsById = keyBy([...logEntries, ...equipmentUses], "id");
  // An unsent deletion or move has already taken its record off the page.
  const shownOverlaps = overlaps.filter(
    ({ recordId }) => recordsById[recordId],
  );

  function describeRecords(records) {
    const parts = Object.entries(groupBy(records, formatSpan)).map(
      ([times, spanRecords]) => {
        const names = spanRecords.map(getTimeRecordName);
        return `${uniq(names).join(", ")} (${times})`;
      },
    );
    return parts.length > MAX_NAMED_SPANS
      ? `${parts.slice(0, MAX_NAMED_SPANS).join("; ")}; and more`
      : parts.join("; ");
  }

  return Object.values(groupBy(shownOverlaps, "workOrderId"))
    .slice(0, MAX_BANNERS)
    .map((group) => {
      const [{ workOrderId: id, workOrderNumber: number }] = group;
      const isOtherOrder = id !== workOrder.id;
      const records = group.map(({ recordId }) => recordsById[recordId]);
      return (
        <Banner
          key={id}
          tone="amber"
          message={`Hours overlap ${isOtherOrder ? `with #${number}` : "on this work order"}: ${describeRecords(records)}.`}
          action={
            isOtherOrder && {
              label: `Open #${number}`,
              onPress: () => navigation.push("WorkOrderDetail", { id }),
            }
          }
        />
      );
    });
}
