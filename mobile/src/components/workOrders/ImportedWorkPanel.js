import { formatCount } from "@townkeep/domain/format.js";
import { calculateOrderCost } from "@townkeep/domain/orderCost.js";

import { useFormat } from "../../hooks/useFormat";
import { joinFacts } from "../../utils/text";
import FactRow from "../ui/FactRow";
import Panel from "../ui/Panel";

/** What an imported order brought from its old system. Nothing for any other order. */
export default function ImportedWorkPanel({ workOrder }) {
  const { formatDate, formatMoney } = useFormat();
  const { importedWork, externalId, assetId } = workOrder;
  if (!importedWork) return null;
  const { assignees, assetTag, finishedAt, laborHours } = importedWork;
  const { costTotal } = calculateOrderCost({ importedWork });

  return (
    <Panel title="Imported">
      {externalId ? (
        <FactRow icon="barcode-outline" label="Old number" value={externalId} />
      ) : null}
      {finishedAt ? (
        <FactRow
          icon="calendar-outline"
          label="Finished"
          value={formatDate(finishedAt)}
        />
      ) : null}
      {assignees ? (
        <FactRow
          icon="people-outline"
          label="Was assigned to"
          value={assignees.split("\n").join(", ")}
        />
      ) : null}
      {assetTag && !assetId ? (
        <FactRow icon="cube-outline" label="Old asset tag" value={assetTag} />
      ) : null}
      <FactRow
        icon="cash-outline"
        label="Imported work"
        value={joinFacts(
          formatMoney(costTotal),
          formatCount(laborHours, "hour"),
        )}
        subtitle="Counts in reports, not in timesheets, stock, claims or invoices."
      />
    </Panel>
  );
}
