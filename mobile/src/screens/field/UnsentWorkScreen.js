import sortBy from "lodash/sortBy";

import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import OutboxItemCard from "../../components/outbox/OutboxItemCard";
import Banner from "../../components/ui/Banner";
import EmptyCard from "../../components/ui/EmptyCard";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useMemberValue } from "../../hooks/useSession";
import { useOutboxItems } from "../../hooks/useWorkOrders";
import { useRuntime } from "../../services/RuntimeContext";
import { synchronize } from "../../store/backgroundSync";
import { needsAttention } from "../../store/outbox/sendOrder";

export default function UnsentWorkScreen() {
  const runtime = useRuntime();
  const { formatRecentTime } = useFormat();
  const lastSyncedAt = useMemberValue("lastSyncedAt");
  const items = sortBy(useOutboxItems(), (item) => !needsAttention(item));
  const sendNow = useAction(() => synchronize(runtime));
  const lastSyncText = lastSyncedAt
    ? ` Last synced ${formatRecentTime(lastSyncedAt)}.`
    : "";

  return (
    <Screen title="Unsent work">
      <RecordList
        list={{ query: { data: items }, items }}
        CardComponent={OutboxItemCard}
        header={
          items.some((item) => !needsAttention(item)) && (
            <Banner
              message={
                items.some(needsAttention)
                  ? "Pending work is safe on this device. Some of it may be waiting for an item that needs attention."
                  : "This work is safe on this device, and is sent as soon as there is a signal."
              }
              action={{
                label: "Send now",
                isBusy: sendNow.isRunning,
                onPress: sendNow.run,
              }}
            />
          )
        }
        empty={
          <EmptyCard
            icon="cloud-done-outline"
            tone="green"
            title="Everything is sent"
            message={`Work that you save without a signal waits here.${lastSyncText}`}
          />
        }
      />
    </Screen>
  );
}
