import { useState } from "react";
import { formatCount } from "@townkeep/domain/format.js";

import { useFormat } from "../../hooks/useFormat";
import { getWorkOrderName } from "../../utils/text";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import IconCaption from "../ui/IconCaption";
import Panel from "../ui/Panel";
import QueryStatus from "../ui/QueryStatus";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";
import MemberPickerSheet from "./MemberPickerSheet";

const MAX_LISTED_ORDERS = 10;

/** What deactivating `member` would leave behind: unsent work, and the `assignments` of useMemberAssignments. */
export default function DeactivationNotice({ member, assignments }) {
  const { query, workOrders, schedules, reassign } = assignments;
  const { formatAge, formatDateTime } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Panel title={member.active ? "Before you deactivate" : "Deactivated"}>
      {member.lastSeenAt ? (
        <Banner
          tone="amber"
          message={`Their device was last heard from ${formatAge(member.lastSeenAt)} (${formatDateTime(member.lastSeenAt)}). Work saved on it since then cannot arrive while they are deactivated.`}
        />
      ) : (
        <Banner message="They have never signed in, so no device holds unsent work." />
      )}
      {query.data ? (
        <Stack gap="sm">
          <Typography variant="strong">
            {formatCount(workOrders.length, "unfinished work order")}
          </Typography>
          {workOrders.slice(0, MAX_LISTED_ORDERS).map((workOrder) => (
            <IconCaption
              key={workOrder.id}
              icon="construct-outline"
              text={getWorkOrderName(workOrder)}
            />
          ))}
          {workOrders.length > MAX_LISTED_ORDERS && (
            <Typography variant="secondary">
              and {workOrders.length - MAX_LISTED_ORDERS} more
            </Typography>
          )}
          {schedules.length > 0 && (
            <Typography variant="strong">
              {formatCount(schedules.length, "schedule")}
            </Typography>
          )}
          {schedules.map(({ id, title }) => (
            <IconCaption key={id} icon="repeat" text={title} />
          ))}
        </Stack>
      ) : (
        <QueryStatus query={query} />
      )}
      {workOrders.length + schedules.length > 0 && (
        <Button
          label="Reassign their work"
          icon="swap-horizontal"
          variant="tinted"
          isBusy={reassign.isRunning}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <MemberPickerSheet
          title="Reassign to"
          isEligible={({ id, active }) => active && id !== member.id}
          onSelect={reassign.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Panel>
  );
}
