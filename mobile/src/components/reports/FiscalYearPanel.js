import { useNavigation } from "@react-navigation/native";

import { useApiQuery, usePagedQuery } from "../../hooks/useApiQuery";
import { useFeatureUsage } from "../../hooks/useFeatureUsage";
import { useFormat } from "../../hooks/useFormat";
import { useReportDefinition } from "../../hooks/useReportDefinition";
import {
  formatFigure,
  listKeyFigures,
} from "../../utils/finance/reportFigures";
import { toReportQuery } from "../../utils/finance/reportParams";
import { joinFacts } from "../../utils/text";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import QueryStatus from "../ui/QueryStatus";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";
import ReassigningBanner from "./ReassigningBanner";

const YEAR_REPORT = {
  groupBy: "workType",
  rollingRange: "this_fiscal_year",
  measures: "cost,response",
};
const HEADLINE_FIELDS = ["onTimePct", "budgetUsedPct"];
const MAX_LISTED_TYPES = 4;

function hasTargetOrBudget({ targetDays, budgets }) {
  return targetDays !== null || budgets.length > 0;
}

function WorkTypeRow({ row, onPress }) {
  const format = useFormat();
  const { label, cost, budget, onTimePct } = row;
  const hasBudget = budget !== null;
  const costText = format.formatMoney(cost);
  return (
    <ListRow
      title={label}
      subtitle={joinFacts(
        hasBudget ? `${costText} of ${format.formatMoney(budget)}` : costText,
        onTimePct !== null &&
          `${formatFigure(row, "onTimePct", format)} on time`,
      )}
      trailing={
        hasBudget && cost > budget && <Tag label="Over budget" tone="red" />
      }
      onPress={onPress}
    />
  );
}

function YearFigures({ report, onOpenType }) {
  const headlines = listKeyFigures(report.total, useFormat()).filter(
    ({ field }) => HEADLINE_FIELDS.includes(field),
  );
  const costliestRows = report.rows
    .filter(({ key }) => key !== "none")
    .slice(0, MAX_LISTED_TYPES);
  return (
    <>
      <ReassigningBanner report={report} />
      {headlines.length > 0 ? (
        <Row gap="xl" align="flex-start" wrap>
          {headlines.map(({ label, value, notes }) => (
            <Stack key={label} gap="none" role="group" aria-label={label}>
              <Typography variant="overline">{label}</Typography>
              <Typography variant="hero" color="royalNavy">
                {value}
              </Typography>
              <Typography variant="caption">{joinFacts(...notes)}</Typography>
            </Stack>
          ))}
        </Row>
      ) : (
        <Typography variant="secondary">
          The share on time appears here once an order with a target is
          completed or due.
        </Typography>
      )}
      {costliestRows.map((row) => (
        <WorkTypeRow
          key={row.key}
          row={row}
          onPress={() => onOpenType(row.key)}
        />
      ))}
    </>
  );
}

/** How the year is going. Hidden until a work type has a target or a budget. */
export default function FiscalYearPanel() {
  const navigation = useNavigation();
  const isShown = usePagedQuery("listWorkTypes", {
    archived: false,
  }).items.some(hasTargetOrBudget);
  const typeGrouping = useFeatureUsage().districts ? "district" : "month";
  const query = useApiQuery(
    "getReport",
    toReportQuery(useReportDefinition(YEAR_REPORT)),
    { enabled: isShown },
  );
  if (!isShown) return null;

  const openReport = (params) =>
    navigation.navigate("Reports", {
      ...YEAR_REPORT,
      measures: "cost,quantity,response",
      ...params,
    });
  return (
    <Panel
      title="This fiscal year"
      action={
        <Button
          label="All work types"
          variant="link"
          onPress={() => openReport()}
        />
      }
    >
      {query.data ? (
        <YearFigures
          report={query.data}
          onOpenType={(workTypeId) =>
            openReport({ workTypeId, groupBy: typeGrouping })
          }
        />
      ) : (
        <QueryStatus query={query} />
      )}
    </Panel>
  );
}
