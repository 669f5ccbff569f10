import { formatCount } from "@townkeep/domain/format.js";
import { COST_PART_LABELS, listCostParts } from "@townkeep/domain/reporting.js";
import compact from "lodash/compact";

import { useFormat } from "../../hooks/useFormat";
import { listTotals } from "../../utils/finance/reportFigures";
import { joinFacts } from "../../utils/text";
import FigureHero from "../ui/FigureHero";

/** `figures` is a report's total, or one of its rows. The first plain total among `measures` leads. */
export default function ReportTotalsCard({ caption, figures, measures }) {
  const format = useFormat();
  const [firstTotal, ...otherTotals] = listTotals(figures, measures, format);
  if (!firstTotal) return null;
  const notesByMeasure = {
    cost: format.formatMoney(figures.cost),
    hours: formatCount(figures.hours, "labor hour"),
    count: formatCount(figures.count, "work order"),
  };
  // On the line of the year before, the other totals would read as that year's.
  const noteLines = [
    ...firstTotal.notes,
    joinFacts(...otherTotals.map(({ field }) => notesByMeasure[field])),
  ];
  return (
    <FigureHero
      caption={caption}
      label={firstTotal.label}
      value={firstTotal.value}
      note={compact(noteLines).join("\n")}
      parts={listCostParts(measures, [figures]).map((field) => ({
        label: COST_PART_LABELS[field],
        value: format.formatMoney(figures[field]),
      }))}
    />
  );
}
