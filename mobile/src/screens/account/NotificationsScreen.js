import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import RecordCard from "../../components/records/RecordCard";
import EmptyCard from "../../components/ui/EmptyCard";
import IconCaption from "../../components/ui/IconCaption";
import IconTile from "../../components/ui/IconTile";
import Tag from "../../components/ui/Tag";
import Typography from "../../components/ui/Typography";
import { useAction } from "../../hooks/useAction";
import { usePagedQuery } from "../../hooks/useApiQuery";
import { useUnreadNotificationCount } from "../../hooks/useBadgeCounts";
import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import {
  describeNotification,
  findNotificationRoute,
} from "../../utils/describeNotification";
import { joinFacts } from "../../utils/text";

// A field worker can no longer read an order that they were taken off, but can log earlier work on it.
function opensLogForm({ kind }, isOffice) {
  return kind === "unassigned" && !isOffice;
}

function NoticeCard({ item, onPress }) {
  const isOffice = usePermission("manageWorkOrders");
  const { formatAge } = useFormat();
  const { title, icon, tone, recordName } = describeNotification(item);
  const tags = (
    <>
      {!item.readAt && <Tag label="Unread" tone="brand" icon="ellipse" />}
      <Typography variant="caption">
        {joinFacts(
          item.actorName ?? (item.details.scheduleId && "From a schedule"),
          formatAge(item.createdAt),
        )}
      </Typography>
    </>
  );
  return (
    <RecordCard
      leading={<IconTile icon={icon} tone={tone} size={48} />}
      title={title}
      facts={recordName}
      tags={tags}
      onPress={onPress}
    >
      {item.location ? (
        <IconCaption icon="location-outline" text={item.location} />
      ) : null}
      {item.note ? (
        <Typography color="textSecondary">{item.note}</Typography>
      ) : null}
      {opensLogForm(item, isOffice) && (
        <IconCaption
          icon="time-outline"
          text="Log work you had already begun"
        />
      )}
    </RecordCard>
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
    const route = opensLogForm(notification, isOffice)
      ? { name: "LogWork", params: { workOrderId: notification.recordId } }
      : findNotificationRoute(notification);
    if (route) navigation.push(route.name, route.params);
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
