import { useNavigation } from "@react-navigation/native";
import { resolveDateRange } from "@townkeep/domain/reporting.js";

import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import Button from "../ui/Button";
import Panel from "../ui/Panel";
import QueryStatus from "../ui/QueryStatus";
import Row from "../ui/Row";
import Typography from "../ui/Typography";
import ReassigningBanner from "./ReassigningBanner";
import ReportChart from "./ReportChart";

const TREND_REPORT = { groupBy: "month", rollingRange: "last_12_months" };

export default function CostTrendPanel() {
  const navigation = useNavigation();
  const { formatMoney, getToday } = useFormat();
  const { groupBy } = TREND_REPORT;
  const query = useApiQuery("getReport", {
    groupBy,
    measures: "cost",
    ...resolveDateRange(TREND_REPORT, getToday()),
  });
  const rows = query.data?.rows;

  return (
    <Panel
      title="Cost this month"
      action={
        <Button
          label="Open report"
          variant="link"
          onPress={() => navigation.navigate("Reports", TREND_REPORT)}
        />
      }
    >
      {rows ? (
        <>
          <ReassigningBanner report={query.data} />
          <Row align="baseline" wrap role="group" aria-label="Cost this month">
            <Typography variant="hero" color="royalNavy">
              {formatMoney(rows.at(-1).cost)}
            </Typography>
            <Typography variant="secondary">
              Last month: {formatMoney(rows.at(-2).cost)}
            </Typography>
          </Row>
          <ReportChart
            rows={rows}
            groupBy={groupBy}
            field="cost"
            label="Chart of cost over the last 12 months"
            emptyMessage="The trend appears here once work is logged."
            columnChartHeight={160}
          />
        </>
      ) : (
        <QueryStatus query={query} />
      )}
    </Panel>
  );
}
