import { formatCalendarDate } from "@townkeep/domain/format.js";

import Tag from "../ui/Tag";

export default function ScheduleStatusTag({ schedule }) {
  const [nextDueDate] = schedule.upcoming;
  if (schedule.endedAt) return <Tag label="Ended" icon="stop" />;
  if (schedule.onDemand)
    return <Tag label="Ready to run" tone="brand" icon="play" />;
  if (schedule.paused) return <Tag label="Paused" tone="violet" icon="pause" />;
  if (!nextDueDate) return <Tag label="No further dates" />;
  return (
    <Tag
      label={`Next ${formatCalendarDate(nextDueDate)}`}
      tone="blue"
      icon="calendar"
    />
  );
}
