import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import xor from "lodash/xor";

import { CATEGORY_APPEARANCE } from "../../constants/appearance";
import { useFormat } from "../../hooks/useFormat";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { describeOrderStatus } from "../../utils/workOrders/orderStatus";
import {
  describeDistance,
  getWorkOrderName,
  joinFacts,
} from "../../utils/text";
import Button from "../ui/Button";
import CheckboxRow from "../ui/CheckboxRow";
import InsetPanel from "../ui/InsetPanel";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Typography from "../ui/Typography";
import { getIssueExcerpt } from "./IssueCard";

export function NearbyWorkOrdersPanel({ workOrders, onMarkDuplicate }) {
  const openWorkOrder = useOpenRecord("WorkOrderDetail");
  return (
    <Panel
      title={
        workOrders.every(isUnfinished)
          ? "Unfinished work nearby"
          : "Work nearby"
      }
    >
      {workOrders.map((workOrder) => (
        <InsetPanel key={workOrder.id}>
          <ListRow
            {...CATEGORY_APPEARANCE[workOrder.category]}
            title={getWorkOrderName(workOrder)}
            subtitle={joinFacts(
              describeDistance(workOrder) ?? workOrder.address,
              describeOrderStatus(workOrder),
            )}
            onPress={() => openWorkOrder(workOrder)}
          />
          <Button
            label={`Mark as duplicate of #${workOrder.number}`}
            icon="copy-outline"
            variant="tinted"
            onPress={() => onMarkDuplicate(workOrder)}
          />
        </InsetPanel>
      ))}
    </Panel>
  );
}

export function NearbyIssuesPanel({ issues, selectedIds, onChange }) {
  const { formatAge } = useFormat();
  const areAllSelected = selectedIds.length === issues.length;
  const selectAllButton = (
    <Button
      label={areAllSelected ? "Select none" : `Select all ${issues.length}`}
      variant="link"
      onPress={() => onChange(areAllSelected ? [] : issues.map(({ id }) => id))}
    />
  );
  return (
    <Panel
      title="Similar reports nearby"
      action={issues.length > 1 && selectAllButton}
    >
      <Typography variant="secondary">
        Tick the ones about the same problem. Your decision then applies to them
        too.
      </Typography>
      {issues.map((issue) => (
        <CheckboxRow
          key={issue.id}
          title={getIssueExcerpt(issue)}
          subtitle={joinFacts(
            describeDistance(issue),
            formatAge(issue.submittedAt),
            issue.address,
          )}
          isChecked={selectedIds.includes(issue.id)}
          onChange={() => onChange(xor(selectedIds, [issue.id]))}
        />
      ))}
    </Panel>
  );
}
