export default function CostTrendPanel() {
  return null;
}
