import { useState } from "react";
import { formatCalendarDate, formatCount } from "@townkeep/domain/format.js";

import Columns from "../../../components/layout/Columns";
import LoadingScreen from "../../../components/layout/LoadingScreen";
import ScrollScreen from "../../../components/layout/ScrollScreen";
import EndScheduleSheet from "../../../components/planning/EndScheduleSheet";
import RoundPanel from "../../../components/planning/RoundPanel";
import RunScheduleSheet from "../../../components/planning/RunScheduleSheet";
import ScheduleStatusTag from "../../../components/planning/ScheduleStatusTag";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import FactRow from "../../../components/ui/FactRow";
import IconCaption from "../../../components/ui/IconCaption";
import Panel from "../../../components/ui/Panel";
import Row from "../../../components/ui/Row";
import Tag from "../../../components/ui/Tag";
import Typography from "../../../components/ui/Typography";
import { useApiQuery } from "../../../hooks/useApiQuery";
import { REFRESH_INTERVAL_MS } from "../../../store/backgroundSync";
import {
  describeCoverage,
  describeRecurrence,
} from "../../../utils/planning/describeSchedule";
import { getAssigneeNames } from "../../../utils/text";

const TITLE = "Schedule";
const BUSY_REFRESH_INTERVAL_MS = 1000;

function getRefreshIntervalMs({ state }) {
  return state.data?.pendingOrderCount > 0
    ? BUSY_REFRESH_INTERVAL_MS
    : REFRESH_INTERVAL_MS;
}

function ScheduleFacts({ schedule }) {
  const { checklist, ordersPerRound } = schedule;
  return (
    <>
      <Panel title="Details">
        <FactRow
          icon="repeat"
          label="Repeats"
          value={describeRecurrence(schedule)}
        />
        <FactRow
          icon="cube-outline"
          label="Where"
          value={describeCoverage(schedule)}
          subtitle={`${formatCount(ordersPerRound, "work order")} each time`}
        />
        <FactRow
          icon="people-outline"
          label="Assigned to"
          value={getAssigneeNames(schedule)}
        />
      </Panel>
      {checklist.length > 0 && (
        <Panel title="Checklist">
          {checklist.map((text, index) => (
            <IconCaption key={index} icon="checkmark" text={text} />
          ))}
        </Panel>
      )}
    </>
  );
}

export default function ScheduleDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const query = useApiQuery("getSchedule", id, {
    refetchInterval: getRefreshIntervalMs,
  });
  const [openSheetName, setOpenSheetName] = useState(null);
  const schedule = query.data;
  if (!schedule) return <LoadingScreen title={TITLE} query={query} />;

  const { endedAt, onDemand, pendingOrderCount, round, upcoming } = schedule;
  const sheetProps = { schedule, onClose: () => setOpenSheetName(null) };
  const openOrders = (filters) =>
    navigation.push("Tabs", {
      screen: "WorkOrders",
      params: { ...filters, scheduleId: id },
    });
  const actions = [
    {
      label: "Its work orders",
      icon: "construct-outline",
      onPress: () => openOrders(),
    },
    !endedAt && {
      label: "Edit",
      icon: "pencil",
      onPress: () => navigation.navigate("EditSchedule", { id }),
    },
  ];

  const main = (
    <>
      <Card>
        <Row>
          <ScheduleStatusTag schedule={schedule} />
        </Row>
        <Typography variant="figure" level={2} selectable>
          {schedule.title}
        </Typography>
        {schedule.description ? (
          <Typography color="textSecondary">{schedule.description}</Typography>
        ) : null}
        {!endedAt && (
          <Row wrap>
            <Button
              label="Run now"
              icon="play"
              variant={onDemand ? "primary" : "tinted"}
              grow
              onPress={() => setOpenSheetName("run")}
            />
            <Button
              label="End schedule"
              variant="dangerTinted"
              grow
              onPress={() => setOpenSheetName("end")}
            />
          </Row>
        )}
      </Card>
      {pendingOrderCount > 0 && (
        <Banner
          message={`${formatCount(pendingOrderCount, "work order")} to go. You can leave this page.`}
        />
      )}
      {round?.orderCount > 0 && (
        <RoundPanel round={round} onOpenOrders={openOrders} />
      )}
      {upcoming.length > 0 && (
        <Panel title="Next due dates">
          <Row gap="xs" wrap>
            {upcoming.map((date) => (
              <Tag key={date} label={formatCalendarDate(date)} tone="brand" />
            ))}
          </Row>
        </Panel>
      )}
    </>
  );

  return (
    <ScrollScreen title={TITLE} actions={actions}>
      <Columns main={main} side={<ScheduleFacts schedule={schedule} />} />
      {openSheetName === "run" && <RunScheduleSheet {...sheetProps} />}
      {openSheetName === "end" && <EndScheduleSheet {...sheetProps} />}
    </ScrollScreen>
  );
}
