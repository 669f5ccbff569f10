import { useCallback, useState } from "react";
import { formatCount } from "@townkeep/domain/format.js";

import RecordList from "../../../components/layout/RecordList";
import Screen from "../../../components/layout/Screen";
import SavedReportSheet from "../../../components/reports/SavedReportSheet";
import Card from "../../../components/ui/Card";
import EmptyCard from "../../../components/ui/EmptyCard";
import IconButton from "../../../components/ui/IconButton";
import ListRow from "../../../components/ui/ListRow";
import Row from "../../../components/ui/Row";
import Stack from "../../../components/ui/Stack";
import { useAction } from "../../../hooks/useAction";
import { usePagedQuery } from "../../../hooks/useApiQuery";
import { useRuntime } from "../../../services/RuntimeContext";
import {
  describeReport,
  getRangeLabel,
} from "../../../utils/finance/reportFigures";
import {
  getReportFilters,
  toReportQuery,
} from "../../../utils/finance/reportParams";
import { joinFacts } from "../../../utils/text";

function SavedReportCard({ item: report, onPress }) {
  const { id, name } = report;
  const { api, feedback } = useRuntime();
  const [isRenaming, setIsRenaming] = useState(false);
  const deleteReport = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: `Delete “${name}”?`,
      message: "It is removed for the whole office. No work records change.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await api.deleteSavedReport(id);
  });
  const filterCount = Object.keys(getReportFilters(report)).length;
  const summary = joinFacts(
    describeReport(report),
    getRangeLabel(report),
    filterCount > 0 && formatCount(filterCount, "filter"),
    report.compare && "With the year before",
  );

  return (
    <Card>
      <Row gap="none">
        <Stack grow>
          <ListRow
            title={name}
            subtitle={summary}
            role="button"
            onPress={onPress}
          />
        </Stack>
        <IconButton
          icon="pencil"
          label={`Rename ${name}`}
          onPress={() => setIsRenaming(true)}
        />
        <IconButton
          icon="trash-outline"
          label={`Delete ${name}`}
          onPress={deleteReport.run}
        />
      </Row>
      {isRenaming && (
        <SavedReportSheet
          report={report}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}

export default function SavedReportsScreen({ navigation }) {
  const list = usePagedQuery("listSavedReports");
  const openReport = useCallback(
    (report) =>
      navigation.popTo("Tabs", {
        screen: "Reports",
        params: {
          ...toReportQuery(report),
          rollingRange: report.rollingRange ?? undefined,
          name: report.name,
        },
      }),
    [navigation],
  );

  return (
    <Screen title="Saved reports">
      <RecordList
        list={list}
        CardComponent={SavedReportCard}
        onOpen={openReport}
        empty={
          <EmptyCard
            icon="bookmarks-outline"
            title="No saved reports"
            message="Set up a report, then choose “Save this report” to keep it here."
          />
        }
      />
    </Screen>
  );
}
