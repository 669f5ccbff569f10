import { useState } from "react";
import { ISSUE_STATE_LABELS } from "@townkeep/domain/enums.js";
import { getIssueCategoryLabel } from "@townkeep/domain/issueConversion.js";

import IssueCard, {
  getIssueLocation,
  getIssueText,
  IssueAge,
  IssueStateTag,
  IssueThumbnail,
  UrgentTag,
} from "../../../components/issues/IssueCard";
import OtherMatchesPanel from "../../../components/issues/OtherMatchesPanel";
import SelectAllButton from "../../../components/issues/SelectAllButton";
import SkippedIssuesPanel from "../../../components/issues/SkippedIssuesPanel";
import TriageButtons from "../../../components/issues/TriageButtons";
import EmptyList from "../../../components/layout/EmptyList";
import ListToolbar from "../../../components/layout/ListToolbar";
import RecordList from "../../../components/layout/RecordList";
import Screen from "../../../components/layout/Screen";
import SelectionBar from "../../../components/layout/SelectionBar";
import ClusterMap from "../../../components/map/ClusterMap";
import ChipChoice from "../../../components/ui/ChipChoice";
import Row from "../../../components/ui/Row";
import { usePagedQuery } from "../../../hooks/useApiQuery";
import { useIsWide } from "../../../hooks/useIsWide";
import { useOpenRecord } from "../../../hooks/useOpenRecord";
import { useSelection } from "../../../hooks/useSelection";
import { useTransferActions } from "../../../hooks/useTransferActions";
import { useTriage } from "../../../hooks/planning/useTriage";
import { toOptions } from "../../../utils/text";

const STATE_OPTIONS = [
  ...toOptions(ISSUE_STATE_LABELS),
  { value: "all", label: "All" },
];

const MAP_LAYER = {
  clustersMethodName: "listIssueClusters",
  listMethodName: "listIssues",
  noun: "report",
  CardComponent: IssueCard,
};

const COLUMNS = [
  {
    title: "",
    width: 34,
    render: (issue) => <IssueThumbnail issue={issue} size={34} />,
  },
  { title: "No.", width: 60, render: ({ number }) => `#${number}` },
  { title: "Report", flex: 3, isPrimary: true, render: getIssueText },
  {
    title: "Category",
    flex: 1.25,
    isOptional: true,
    render: getIssueCategoryLabel,
  },
  { title: "Location", flex: 1.5, render: getIssueLocation },
  { title: "Age", width: 116, render: (issue) => <IssueAge issue={issue} /> },
  {
    title: "Status",
    width: 96,
    render: (issue) =>
      issue.urgent && issue.state === "new" ? (
        <UrgentTag issue={issue} />
      ) : (
        <IssueStateTag state={issue.state} />
      ),
  },
];

function getEmptyTitle(state) {
  return ["new", "all"].includes(state)
    ? "No resident reports"
    : `No ${state} reports`;
}

export default function InboxScreen({ navigation, route }) {
  const params = route.params ?? {};
  // React Navigation reserves the parameter name "state".
  const { show: state = "new", q } = params;
  const filters = { state: state === "all" ? undefined : state, q };
  const isMap = params.view === "map";
  const isWide = useIsWide();
  const list = usePagedQuery("listIssues", filters, { enabled: !isMap });
  const selection = useSelection(list.items, {
    isPartial: isMap || list.query.hasNextPage,
  });
  const triage = useTriage(selection.records, selection.clear);
  const [skippedIssues, setSkippedIssues] = useState([]);
  const openIssue = useOpenRecord("IssueDetail");
  const { importAction, exportAction, exportArea, setExportArea } =
    useTransferActions("issues", filters);

  function handleConverted(issues) {
    selection.clear();
    setSkippedIssues(issues);
  }

  const canSelect = state === "new";
  const canSelectAll =
    canSelect && (isMap ? Boolean(exportArea) : list.items.length > 1);
  const addAction = {
    label: "Take a report",
    onPress: () => navigation.navigate("TakeReport"),
  };
  const selectAction = canSelect &&
    !isWide && {
      label: "Select several",
      icon: "checkbox-outline",
      onPress: selection.begin,
    };
  const header = (
    <>
      <ListToolbar
        searchLabel="Search resident reports"
        params={params}
        onChange={navigation.setParams}
        hasMap
      />
      <Row spread wrap>
        <ChipChoice
          label="Status"
          scrolls
          options={STATE_OPTIONS}
          value={state}
          onChange={(value) => navigation.setParams({ show: value })}
        />
        {canSelectAll && (
          <SelectAllButton
            filters={{ ...filters, bbox: exportArea }}
            selection={selection}
          />
        )}
      </Row>
      {Boolean(q) && state !== "all" && !isMap && (
        <OtherMatchesPanel
          q={q}
          state={state}
          onShowAll={() => navigation.setParams({ show: "all" })}
        />
      )}
      {skippedIssues.length > 0 && (
        <SkippedIssuesPanel
          issues={skippedIssues}
          onChange={setSkippedIssues}
        />
      )}
    </>
  );
  const footer = canSelect && selection.isActive && (
    <SelectionBar selection={selection}>
      <TriageButtons
        triage={triage}
        batch={{ onConverted: handleConverted, onOpenForm: selection.clear }}
      />
    </SelectionBar>
  );
  const empty = (
    <EmptyList
      isFiltered={Boolean(q)}
      filteredTitle={filters.state && `No ${state} reports match`}
      onClearFilters={() => navigation.setParams({ q: undefined })}
      icon="file-tray-outline"
      title={getEmptyTitle(state)}
      message="Reports arrive from paired apps, from your crews, and from calls that you take."
      addAction={addAction}
      importAction={importAction}
    />
  );

  return (
    <Screen
      title="Inbox"
      isTopLevel
      actions={[selectAction, importAction, exportAction]}
      primaryAction={isWide || !isMap ? addAction : undefined}
      footer={footer}
    >
      {isMap ? (
        <ClusterMap
          layer={MAP_LAYER}
          filters={filters}
          header={header}
          onOpen={openIssue}
          onAreaChange={setExportArea}
        />
      ) : (
        <RecordList
          list={list}
          header={header}
          empty={empty}
          columns={COLUMNS}
          CardComponent={IssueCard}
          onOpen={openIssue}
          selection={canSelect ? selection : undefined}
          getItemLabel={(issue) => getIssueText(issue).slice(0, 80)}
        />
      )}
    </Screen>
  );
}
