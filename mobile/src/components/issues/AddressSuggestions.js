import { useRoute } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";
import { suggestCategory } from "@townkeep/domain/issueConversion.js";
import sortBy from "lodash/sortBy";
import { useWatch } from "react-hook-form";

import { CATEGORY_APPEARANCE } from "../../constants/appearance";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { describeOrderStatus } from "../../utils/workOrders/orderStatus";
import { getWorkOrderName, joinFacts } from "../../utils/text";
import InsetPanel from "../ui/InsetPanel";
import ListRow from "../ui/ListRow";
import Typography from "../ui/Typography";
import IssueRow from "./IssueRow";

const MIN_ADDRESS_LENGTH = 3;
const MAX_SUGGESTIONS = 5;

function WorkOrderRow({ workOrder }) {
  const openWorkOrder = useOpenRecord("WorkOrderDetail");
  return (
    <ListRow
      {...CATEGORY_APPEARANCE[workOrder.category]}
      title={`Work order ${getWorkOrderName(workOrder)}`}
      subtitle={joinFacts(describeOrderStatus(workOrder), workOrder.address)}
      onPress={() => openWorkOrder(workOrder)}
    />
  );
}

/**
 * For the office: the unfinished orders and new reports at the form's `address`, those of its
 * `category` first. The record that the screen is about is left out.
 */
export default function AddressSuggestions({ control }) {
  const ownId = useRoute().params?.id;
  const [typedAddress, category] = useWatch({
    control,
    name: ["address", "category"],
  });
  const address = useDebouncedValue(typedAddress?.trim() ?? "");
  const enabled = address.length >= MIN_ADDRESS_LENGTH;
  const { data } = useApiQuery(
    "listWorkAtAddress",
    { address, category: category ?? undefined },
    { enabled, placeholderData: keepPreviousData },
  );
  if (!enabled || !data) return null;

  const suggestions = sortBy(
    [
      ...data.workOrders.map((workOrder) => ({
        id: workOrder.id,
        category: workOrder.category,
        workOrder,
      })),
      ...data.issues.map((issue) => ({
        id: issue.id,
        category: suggestCategory(issue),
        issue,
      })),
    ].filter(({ id }) => id !== ownId),
    (suggestion) => suggestion.category !== category,
  );
  if (suggestions.length === 0) return null;
  return (
    <InsetPanel>
      <Typography variant="overline" role="status">
        Already open at this address
      </Typography>
      {suggestions
        .slice(0, MAX_SUGGESTIONS)
        .map(({ id, workOrder, issue }) =>
          workOrder ? (
            <WorkOrderRow key={id} workOrder={workOrder} />
          ) : (
            <IssueRow key={id} issue={issue} />
          ),
        )}
      {suggestions.length > MAX_SUGGESTIONS && (
        <Typography variant="caption">
          There are more. Search the inbox or the work orders for all of them.
        </Typography>
      )}
    </InsetPanel>
  );
}
