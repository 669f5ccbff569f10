import { useApiQuery } from "./useApiQuery";
import { usePermission } from "./useSession";
import { useOutboxItems } from "./workOrders/useWorkOrders";

export function useUnreadNotificationCount() {
  return useApiQuery("listNotifications", { limit: 1 }).data?.unreadCount ?? 0;
}

/** The count to show beside each destination, by its name. */
export function useBadgeCounts() {
  const dashboard = useApiQuery("getDashboard", undefined, {
    enabled: usePermission("triageIssues"),
  });
  return {
    Inbox: dashboard.data?.newIssues,
    Notifications: useUnreadNotificationCount(),
    UnsentWork: useOutboxItems().length,
  };
}
