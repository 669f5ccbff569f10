import { useMemo } from "react";
import { DEFAULT_MEASURES, getRowRange } from "@townkeep/domain/reporting.js";

import RecordList from "../../../components/layout/RecordList";
import Screen from "../../../components/layout/Screen";
import RecordCard from "../../../components/records/RecordCard";
import ReassigningBanner from "../../../components/reports/ReassigningBanner";
import ReportTotalsCard from "../../../components/reports/ReportTotalsCard";
import EmptyCard from "../../../components/ui/EmptyCard";
import Stack from "../../../components/ui/Stack";
import Tag from "../../../components/ui/Tag";
import { OutcomeTag } from "../../../components/workOrders/WorkOrderTags";
import { useApiQuery, usePagedQuery } from "../../../hooks/useApiQuery";
import { useFormat } from "../../../hooks/useFormat";
import { useOpenRecord } from "../../../hooks/useOpenRecord";
import { useReportDefinition } from "../../../hooks/useReportDefinition";
import {
  formatDateRange,
  formatFigure,
} from "../../../utils/finance/reportFigures";
import { toReportQuery } from "../../../utils/finance/reportParams";
import { getWorkOrderName, joinFacts } from "../../../utils/text";

function buildColumns(format) {
  const buildFigureColumn = (title, field, width) => ({
    title,
    width,
    isNumeric: true,
    isPrimary: field === "cost",
    render: (order) => formatFigure(order, field, format),
  });
  return [
    { title: "Work order", isPrimary: true, render: getWorkOrderName },
    {
      title: "Status",
      width: 112,
      isOptional: true,
      render: (order) => <OutcomeTag workOrder={order} />,
    },
    buildFigureColumn("Hours", "hours", 64),
    buildFigureColumn("In this report", "cost", 116),
    buildFigureColumn("Lifetime cost", "costTotal", 116),
  ];
}

function ReportOrderCard({ item: order, onPress }) {
  const format = useFormat();
  const share = joinFacts(
    format.formatMoney(order.cost),
    `${formatFigure(order, "hours", format)} h`,
  );
  return (
    <RecordCard
      title={getWorkOrderName(order)}
      facts={
        order.cost !== order.costTotal &&
        `Part of a lifetime cost of ${format.formatMoney(order.costTotal)}`
      }
      tags={
        <>
          <Tag label={share} tone="brand" />
          <OutcomeTag workOrder={order} />
        </>
      }
      onPress={onPress}
    />
  );
}

/** The orders behind the report row `rowKey`, each with its share of that row. */
export default function ReportOrdersScreen({ route }) {
  const params = route.params ?? {};
  const format = useFormat();
  const columns = useMemo(() => buildColumns(format), [format]);
  const reportQuery = toReportQuery(useReportDefinition(params));
  const report = useApiQuery("getReport", reportQuery).data;
  const list = usePagedQuery("listReportOrders", {
    ...reportQuery,
    key: params.rowKey,
  });
  const row = report?.rows.find(({ key }) => key === params.rowKey);

  const header = row && (
    <Stack>
      <ReassigningBanner report={report} />
      <ReportTotalsCard
        caption={formatDateRange(getRowRange(reportQuery, row.key))}
        figures={row}
        measures={DEFAULT_MEASURES}
      />
    </Stack>
  );
  return (
    <Screen title={row?.label ?? "Work orders"}>
      <RecordList
        list={list}
        header={header}
        columns={columns}
        CardComponent={ReportOrderCard}
        onOpen={useOpenRecord("WorkOrderDetail")}
        empty={
          <EmptyCard
            icon="construct-outline"
            title="No work orders"
            message="None was created or worked on for this row."
          />
        }
      />
    </Screen>
  );
}
