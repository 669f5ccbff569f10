import Sheet from "../ui/Sheet";
import ConditionControl from "./ConditionControl";

export const RATE_ASSET_ACTION = {
  label: "Rate the asset",
  hint: "Its condition, from excellent to critical",
  icon: "speedometer-outline",
};

export default function ConditionSheet({ asset, workOrder, onClose }) {
  return (
    <Sheet title={asset.name} icon="speedometer" onClose={onClose}>
      <ConditionControl asset={asset} workOrder={workOrder} onRated={onClose} />
    </Sheet>
  );
}
