import { useNavigation } from "@react-navigation/native";

import { useUnreadNotificationCount } from "../../hooks/useBadgeCounts";
import { formatBadgeCount } from "../ui/CountPill";
import IconButton from "../ui/IconButton";

export default function NotificationBell({ variant }) {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={
        unreadCount > 0
          ? `Notifications, ${formatBadgeCount(unreadCount)} unread`
          : "Notifications"
      }
      variant={variant}
      count={unreadCount}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
