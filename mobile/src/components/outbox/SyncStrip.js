import { StyleSheet, View } from "react-native";
import { useNavigation, useRoute } from "@react-navigation/native";
import { formatCount } from "@townkeep/domain/format.js";

import { tones } from "../../constants/colors";
import { sizes, space } from "../../constants/spacing";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useFormat } from "../../hooks/useFormat";
import { useIsOffline, useMemberValue } from "../../hooks/useSession";
import { useOutboxItems } from "../../hooks/workOrders/useWorkOrders";
import { needsAttention } from "../../store/outbox/sendOrder";
import { joinFacts } from "../../utils/text";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

// With a good signal an item is sent sooner than this, and the strip would only shift the page.
const PENDING_DISPLAY_DELAY_MS = 2000;

/** Says that the app is offline or holds unsent work, and when it last synced. */
export default function SyncStrip() {
  const navigation = useNavigation();
  const isLink = useRoute().name !== "UnsentWork";
  const { formatRecentTime } = useFormat();
  const isOffline = useIsOffline();
  const lastSyncedAt = useMemberValue("lastSyncedAt");
  const items = useOutboxItems();
  const hasDelayedItems =
    useDebouncedValue(items.length > 0, PENDING_DISPLAY_DELAY_MS) &&
    items.length > 0;
  const attentionCount = items.filter(needsAttention).length;
  const pendingCount = items.length - attentionCount;
  if (!isOffline && !hasDelayedItems && attentionCount === 0) return null;

  const tone = attentionCount > 0 ? "red" : "amber";
  const style = [styles.strip, { backgroundColor: tones[tone].fill }];
  const status = (
    <>
      <Icon
        name={isOffline ? "cloud-offline-outline" : "cloud-upload-outline"}
        tone={tone}
      />
      <Typography
        variant="label"
        tone={tone}
        aria-live="polite"
        style={styles.message}
      >
        {joinFacts(
          isOffline && "Offline",
          attentionCount > 0 &&
            `${formatCount(attentionCount, "item needs", "items need")} attention`,
          pendingCount > 0 && `${pendingCount} unsent`,
          isOffline &&
            lastSyncedAt &&
            `Last synced ${formatRecentTime(lastSyncedAt)}`,
        )}
      </Typography>
    </>
  );
  if (!isLink) return <View style={style}>{status}</View>;
  return (
    <Touchable onPress={() => navigation.navigate("UnsentWork")} style={style}>
      {status}
      <Typography variant="strong" color="link">
        View
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    outlineOffset: -2,
  },
  message: { flex: 1 },
});
