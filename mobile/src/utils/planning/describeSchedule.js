import { formatCount } from "@townkeep/domain/format.js";
import moment from "moment";

export function describeRecurrence({ onDemand, every, months }) {
  if (onDemand) return "Only when needed";
  const interval =
    every.count === 1
      ? `Every ${every.unit}`
      : `Every ${formatCount(every.count, every.unit)}`;
  return months.length === 0
    ? interval
    : `${interval} in ${months.map((month) => moment.monthsShort(month - 1)).join(", ")}`;
}

export function describeCoverage({ assetClassName, assetIds, address }) {
  if (assetClassName) return `${assetClassName} class`;
  return assetIds.length > 0
    ? formatCount(assetIds.length, "asset")
    : (address ?? "One place");
}
