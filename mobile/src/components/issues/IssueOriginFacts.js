import { useOpenRecord } from "../../hooks/useOpenRecord";
import FactRow from "../ui/FactRow";

/** Links to the inspection that made a report, and to its asset. */
export default function IssueOriginFacts({ issue }) {
  const openWorkOrder = useOpenRecord("WorkOrderDetail");
  const openAsset = useOpenRecord("AssetDetail");
  return (
    <>
      {issue.inspectionOrderId ? (
        <FactRow
          icon="clipboard-outline"
          label="Inspection"
          value={`Work order #${issue.inspectionOrderNumber}`}
          onPress={() => openWorkOrder({ id: issue.inspectionOrderId })}
        />
      ) : null}
      {issue.assetId ? (
        <FactRow
          icon="cube-outline"
          label="Asset"
          value={issue.assetName}
          onPress={() => openAsset({ id: issue.assetId })}
        />
      ) : null}
    </>
  );
}
