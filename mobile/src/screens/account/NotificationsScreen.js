import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import RecordCard from "../../components/records/RecordCard";
import EmptyCard from "../../components/ui/EmptyCard";
import IconTile from "../../components/ui/IconTile";
import Tag from "../../components/ui/Tag";
import Typography from "../../components/ui/Typography";
import {
  PRIORITY_APPEARANCE,
  STATUS_APPEARANCE,
} from "../../constants/appearance";
import { useAction } from "../../hooks/useAction";
import { usePagedQuery } from "../../hooks/useApiQuery";
import { useUnreadNotificationCount } from "../../hooks/useBadgeCounts";
import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { getWorkOrderName, joinFacts } from "../../utils/text";

const KINDS = {
  assigned: { title: "Assigned to you", icon: "person-add", tone: "blue" },
  unassigned: {
    title: "You were taken off",
    icon: "person-remove",
    tone: "grey",
  },
  urgent: { title: "Now urgent", ...PRIORITY_APPEARANCE.urgent },
  cancelled: { title: "Cancelled", ...STATUS_APPEARANCE.cancelled },
  on_hold: { title: "Put on hold", ...STATUS_APPEARANCE.on_hold },
  completed: { title: "Completed", ...STATUS_APPEARANCE.completed },
};

function NoticeCard({ item, onPress }) {
  const { formatAge } = useFormat();
  const { title, icon, tone } = KINDS[item.kind];
  const tags = (
    <>
      {!item.readAt && <Tag label="Unread" tone="brand" icon="ellipse" />}
      <Typography variant="caption">
        {joinFacts(
          item.actorName ?? "From a schedule",
          formatAge(item.createdAt),
        )}
      </Typography>
    </>
  );
  return (
    <RecordCard
      leading={<IconTile icon={icon} tone={tone} size={48} />}
      title={title}
      facts={getWorkOrderName({
        number: item.workOrderNumber,
        title: item.workOrderTitle,
      })}
      tags={tags}
      onPress={onPress}
    />
  );
}

export default function NotificationsScreen({ navigation }) {
  const { api } = useRuntime();
  const isOffice = usePermission("manageWorkOrders");
  const list = usePagedQuery("listNotifications");
  const unreadCount = useUnreadNotificationCount();
  const markRead = useAction(api.markNotificationsRead);

  function handleOpen(notification) {
    if (!notification.readAt) markRead.run([notification.id]);
    // A field worker can no longer read an order that they were taken off.
    if (notification.kind === "unassigned" && !isOffice) return;
    navigation.navigate("WorkOrderDetail", { id: notification.workOrderId });
  }

  return (
    <Screen
      title="Notifications"
      actions={[
        {
          label: "Mark all read",
          icon: "checkmark-done",
          disabled: unreadCount === 0,
          onPress: () => markRead.run(),
        },
      ]}
    >
      <RecordList
        list={list}
        CardComponent={NoticeCard}
        onOpen={handleOpen}
        empty={
          <EmptyCard
            icon="notifications-outline"
            title="No notifications"
            message="You are told here when work is assigned to you, or when your work orders change."
          />
        }
      />
    </Screen>
  );
}
