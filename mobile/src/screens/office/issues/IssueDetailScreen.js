import { useState } from "react";
import { StyleSheet } from "react-native";
import { getLabel, ISSUE_CHANNEL_LABELS } from "@townkeep/domain/enums.js";
import { canLinkIssue } from "@townkeep/domain/triage.js";
import noop from "lodash/noop";

import NotFixedBanner from "../../../components/comments/NotFixedBanner";
import RecordComments from "../../../components/comments/RecordComments";
import IssueOriginFacts from "../../../components/issues/IssueOriginFacts";
import IssueSummary from "../../../components/issues/IssueSummary";
import LinkIssuesButton from "../../../components/issues/LinkIssuesButton";
import {
  NearbyIssuesPanel,
  NearbyWorkOrdersPanel,
} from "../../../components/issues/NearbyPanels";
import TriageButtons from "../../../components/issues/TriageButtons";
import Columns from "../../../components/layout/Columns";
import LoadingScreen from "../../../components/layout/LoadingScreen";
import ScrollScreen from "../../../components/layout/ScrollScreen";
import LocationFacts from "../../../components/map/LocationFacts";
import Button from "../../../components/ui/Button";
import FactRow from "../../../components/ui/FactRow";
import Panel from "../../../components/ui/Panel";
import Row from "../../../components/ui/Row";
import Typography from "../../../components/ui/Typography";
import { useApiQuery } from "../../../hooks/useApiQuery";
import { useFirstCommentAction } from "../../../hooks/useFirstCommentAction";
import { useFormat } from "../../../hooks/useFormat";
import { useIsWide } from "../../../hooks/useIsWide";
import { usePlaceHistoryAction } from "../../../hooks/usePlaceHistoryAction";
import { useOpenNextIssue, useTriage } from "../../../hooks/planning/useTriage";
import { joinFacts } from "../../../utils/text";

const TITLE = "Resident report";

function describeSource({ channel, pairingName, createdByName }) {
  if (pairingName) return `Sent from ${pairingName}`;
  return joinFacts(
    channel && getLabel(ISSUE_CHANNEL_LABELS, channel),
    createdByName && `Entered by ${createdByName}`,
  );
}

function IssueDetail({ issue }) {
  const { formatDateTime } = useFormat();
  const isWide = useIsWide();
  const openNextIssue = useOpenNextIssue();
  const firstCommentAction = useFirstCommentAction({ issueId: issue.id });
  const placeHistoryAction = usePlaceHistoryAction(issue);
  const [selectedIds, setSelectedIds] = useState([]);
  const { nearbyIssues, nearbyWorkOrders, nextIssueId, state } = issue;
  const otherIssues = nearbyIssues.filter(({ id }) => selectedIds.includes(id));
  const triage = useTriage(
    [issue, ...otherIssues],
    state === "new" ? openNextIssue : noop,
  );

  const canRestore = ["duplicate", "rejected"].includes(state);
  const footer = (canRestore || canLinkIssue(issue)) && (
    <Row wrap style={styles.buttons}>
      {state === "new" && <TriageButtons triage={triage} />}
      {canRestore && (
        <Button
          label="Return to inbox"
          icon="arrow-undo"
          variant="tinted"
          isBusy={triage.restore.isRunning}
          onPress={triage.restore.run}
        />
      )}
      {issue.workOrderStatus === "cancelled" && (
        <LinkIssuesButton
          triage={triage}
          label="Link to another order"
          variant="primary"
        />
      )}
    </Row>
  );
  const callerPanel = !issue.inspectionOrderId && (
    <Panel title="Tell the caller" icon="call-outline">
      <Typography selectable>{issue.callerMessage}</Typography>
    </Panel>
  );
  const main = (
    <>
      <IssueSummary issue={issue} />
      {!isWide && callerPanel}
      {nearbyWorkOrders.length > 0 && (
        <NearbyWorkOrdersPanel
          workOrders={nearbyWorkOrders}
          onMarkDuplicate={triage.markDuplicate.run}
        />
      )}
      {nearbyIssues.length > 0 && (
        <NearbyIssuesPanel
          issues={nearbyIssues}
          selectedIds={otherIssues.map(({ id }) => id)}
          onChange={setSelectedIds}
        />
      )}
      <RecordComments filter={{ issueId: issue.id }} />
    </>
  );
  const outsideReference = issue.externalId ?? issue.clientReportId;
  const side = (
    <>
      {isWide && callerPanel}
      <Panel title="Details">
        <FactRow
          icon="time-outline"
          label="Received"
          value={formatDateTime(issue.submittedAt)}
          subtitle={describeSource(issue)}
        />
        <FactRow
          icon="person-outline"
          label="Reporter"
          value={issue.reporterContact ?? "No contact details"}
        />
        {outsideReference ? (
          <FactRow
            icon="link-outline"
            label="Outside reference"
            value={outsideReference}
          />
        ) : null}
        <IssueOriginFacts issue={issue} />
        <LocationFacts record={issue} />
      </Panel>
    </>
  );

  return (
    <ScrollScreen
      title={`Report #${issue.number}`}
      actions={[
        nextIssueId && {
          label: "Next report",
          icon: "arrow-forward",
          onPress: () => openNextIssue(nextIssueId),
        },
      ]}
      moreActions={[firstCommentAction, placeHistoryAction]}
      footer={footer}
    >
      <NotFixedBanner issue={issue} isOnIssuePage />
      <Columns main={main} side={side} />
    </ScrollScreen>
  );
}

export default function IssueDetailScreen({ route }) {
  const query = useApiQuery("getIssue", route.params.id);
  return query.data ? (
    <IssueDetail key={query.data.id} issue={query.data} />
  ) : (
    <LoadingScreen title={TITLE} query={query} />
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: "flex-end" },
});
