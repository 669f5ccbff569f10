import { formatCalendarDate, formatCount } from "@townkeep/domain/format.js";
import moment from "moment";

import EmptyList from "../../components/layout/EmptyList";
import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import RecordCard from "../../components/records/RecordCard";
import IconTile from "../../components/ui/IconTile";
import Tag from "../../components/ui/Tag";
import { CATEGORY_APPEARANCE } from "../../constants/appearance";
import { usePagedQuery } from "../../hooks/useApiQuery";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { joinFacts } from "../../utils/text";

function describeRecurrence({ every, months }) {
  const interval =
    every.count === 1
      ? `Every ${every.unit}`
      : `Every ${formatCount(every.count, every.unit)}`;
  return months.length === 0
    ? interval
    : `${interval} in ${months.map((month) => moment.monthsShort(month - 1)).join(", ")}`;
}

function describeWork({ title, workTypeName }) {
  return joinFacts(title, workTypeName !== title && workTypeName);
}

function describeLocation({ assetIds, address }) {
  return assetIds.length > 0
    ? formatCount(assetIds.length, "asset")
    : (address ?? "One place");
}

function NextDueTag({ schedule }) {
  const [nextDueDate] = schedule.upcoming;
  if (schedule.paused) return <Tag label="Paused" tone="violet" icon="pause" />;
  return nextDueDate ? (
    <Tag
      label={`Next ${formatCalendarDate(nextDueDate)}`}
      tone="blue"
      icon="calendar"
    />
  ) : (
    <Tag label="No further dates" />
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
  { title: "Repeats", flex: 2.5, render: describeRecurrence },
  { title: "Where", isOptional: true, render: describeLocation },
  {
    title: "Status",
    width: 150,
    render: (schedule) => <NextDueTag schedule={schedule} />,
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
        describeLocation(schedule),
        describeRecurrence(schedule),
      )}
      tags={<NextDueTag schedule={schedule} />}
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
        onOpen={useOpenRecord("EditSchedule")}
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
