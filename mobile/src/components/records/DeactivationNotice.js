import { useState } from "react";
import { formatCount } from "@townkeep/domain/format.js";
import union from "lodash/union";
import without from "lodash/without";

import { fetchAllPages } from "../../api/fetchAllPages";
import { useAction } from "../../hooks/useAction";
import { useLiveQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useRuntime } from "../../services/RuntimeContext";
import { getWorkOrderName } from "../../utils/text";
import { UNFINISHED_FILTER } from "../../utils/workOrderFilters";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import IconCaption from "../ui/IconCaption";
import Panel from "../ui/Panel";
import QueryStatus from "../ui/QueryStatus";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";
import MemberPickerSheet from "./MemberPickerSheet";

const MAX_LISTED_ORDERS = 10;

/** What deactivating `member` would leave behind: unsent work and unfinished orders. */
export default function DeactivationNotice({ member }) {
  const { api, feedback } = useRuntime();
  const { formatAge, formatDateTime } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useLiveQuery({
    queryKey: ["unfinishedOrdersOfMember", member.id],
    queryFn: () =>
      fetchAllPages(api.listWorkOrders, {
        assigneeId: member.id,
        status: UNFINISHED_FILTER,
        sort: "priority",
      }),
  });
  const workOrders = query.data?.items ?? [];

  const reassign = useAction(async (successor) => {
    for (const { id, assigneeIds } of workOrders) {
      await api.patchWorkOrder(id, {
        assigneeIds: union(without(assigneeIds, member.id), [successor.id]),
      });
    }
    feedback.showToast(
      `${formatCount(workOrders.length, "work order")} reassigned to ${successor.name}.`,
    );
  });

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
        </Stack>
      ) : (
        <QueryStatus query={query} />
      )}
      {workOrders.length > 0 && (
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
