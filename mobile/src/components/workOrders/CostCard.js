import { useFormat } from "../../hooks/useFormat";
import { describeOrderCost } from "../../utils/workOrders/describeOrderCost";
import FigureHero from "../ui/FigureHero";

export default function CostCard({ workOrder }) {
  const format = useFormat();
  return <FigureHero isCompact {...describeOrderCost(workOrder, format)} />;
}
