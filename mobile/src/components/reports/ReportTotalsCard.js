import { formatCount } from "@townkeep/domain/format.js";
import { COST_PART_LABELS, listCostParts } from "@townkeep/domain/reporting.js";

import { useFormat } from "../../hooks/useFormat";
import { formatFigure } from "../../utils/reportFigures";
import { joinFacts } from "../../utils/text";
import FigureHero from "../ui/FigureHero";

const TOTAL_LABELS = {
  cost: "Total cost",
  hours: "Labor hours",
  count: "Work orders",
};

/** `figures` is a report's total, or one of its rows. The first of `measures` leads. */
export default function ReportTotalsCard({ caption, figures, measures }) {
  const format = useFormat();
  const [firstMeasure, ...otherMeasures] = measures;
  const notesByMeasure = {
    cost: format.formatMoney(figures.cost),
    hours: formatCount(figures.hours, "labor hour"),
    count: formatCount(figures.count, "work order"),
  };
  return (
    <FigureHero
      caption={caption}
      label={TOTAL_LABELS[firstMeasure]}
      value={formatFigure(figures, firstMeasure, format)}
      note={joinFacts(
        ...otherMeasures.map((measure) => notesByMeasure[measure]),
      )}
      parts={listCostParts(measures, [figures]).map((field) => ({
        label: COST_PART_LABELS[field],
        value: format.formatMoney(figures[field]),
      }))}
    />
  );
}
