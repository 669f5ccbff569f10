import { describeRound } from "@townkeep/domain/scheduleRounds.js";

import EmptyList from "../../../components/layout/EmptyList";
import RecordList from "../../../components/layout/RecordList";
import Screen from "../../../components/layout/Screen";
import ScheduleStatusTag from "../../../components/planning/ScheduleStatusTag";
import RecordCard from "../../../components/records/RecordCard";
import IconTile from "../../../components/ui/IconTile";
import Tag from "../../../components/ui/Tag";
import { CATEGORY_APPEARANCE } from "../../../constants/appearance";
import { usePagedQuery } from "../../../hooks/useApiQuery";
import { useOpenRecord } from "../../../hooks/useOpenRecord";
import {
  describeCoverage,
  describeRecurrence,
} from "../../../utils/planning/describeSchedule";
import { joinFacts } from "../../../utils/text";

function describeWork({ title, workTypeName }) {
  return joinFacts(title, workTypeName !== title && workTypeName);
}

function RoundTag({ round }) {
  if (!round?.orderCount) return null;
  return (
    <Tag
      label={describeRound(round)}
      tone={round.failedCount > 0 ? "red" : "grey"}
    />
  );
}

const COLUMNS = [
  {
    title: "",
    width: 30,
    render: ({ category }) => (
      <IconTile {...CATEGORY_APPEARANCE[category]} size={30} />
    ),
  },
  { title: "Schedule", flex: 2, isPrimary: true, render: describeWork },
  { title: "Repeats", flex: 1.5, render: describeRecurrence },
  { title: "Where", isOptional: true, render: describeCoverage },
  {
    title: "This round",
    width: 190,
    render: ({ round }) => <RoundTag round={round} />,
  },
  {
    title: "Status",
    width: 150,
    render: (schedule) => <ScheduleStatusTag schedule={schedule} />,
  },
];

function ScheduleCard({ item: schedule, onPress }) {
  return (
    <RecordCard
      leading={
        <IconTile {...CATEGORY_APPEARANCE[schedule.category]} size={48} />
      }
      title={describeWork(schedule)}
      facts={joinFacts(
        describeCoverage(schedule),
        describeRecurrence(schedule),
      )}
      tags={
        <>
          <ScheduleStatusTag schedule={schedule} />
          <RoundTag round={schedule.round} />
        </>
      }
      onPress={onPress}
    />
  );
}

export default function SchedulesScreen({ navigation }) {
  const addAction = {
    label: "New schedule",
    onPress: () => navigation.navigate("NewSchedule"),
  };
  return (
    <Screen
      title="Schedules"
      subtitle="Recurring work, created ahead of each due date"
      isTopLevel
      primaryAction={addAction}
    >
      <RecordList
        list={usePagedQuery("listSchedules")}
        columns={COLUMNS}
        CardComponent={ScheduleCard}
        onOpen={useOpenRecord("ScheduleDetail")}
        empty={
          <EmptyList
            icon="repeat"
            title="No schedules yet"
            message="Plan mowing, inspections and patrols once, and their work orders appear on time."
            addAction={addAction}
          />
        }
      />
    </Screen>
  );
}
