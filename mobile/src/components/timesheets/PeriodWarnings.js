import { formatPeriod } from "@townkeep/domain/timesheets/payPeriods.js";

import { useFormat } from "../../hooks/useFormat";
import Banner from "../ui/Banner";

/** Where unpaid hours may be: on a device that has been offline, or in days that were skipped. */
export default function PeriodWarnings({ timesheet, onChangeDate }) {
  const { formatDateTime } = useFormat();
  const { rows, unsyncedMembers, earlierUnapproved } = timesheet;
  const deviceTexts = unsyncedMembers.map(({ memberId, lastSeenAt }) => {
    const { memberName } = rows.find((row) => row.memberId === memberId);
    return lastSeenAt
      ? `${memberName} (last on ${formatDateTime(lastSeenAt)})`
      : memberName;
  });
  return (
    <>
      {deviceTexts.length > 0 && (
        <Banner
          tone="amber"
          icon="cloud-offline"
          message={`Not heard from since this period ended, so hours may be missing: ${deviceTexts.join("; ")}.`}
        />
      )}
      {earlierUnapproved && (
        <Banner
          message={`Not approved yet: ${formatPeriod(earlierUnapproved)}.`}
          action={{
            label: "Open",
            onPress: () => onChangeDate(earlierUnapproved.from),
          }}
        />
      )}
    </>
  );
}
