import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { DrawerActions, useNavigation } from "@react-navigation/native";
import { formatCount } from "@townkeep/domain/format.js";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import { useIsWide } from "../../hooks/useIsWide";
import { useOfflineReadiness } from "../../hooks/useOfflineReadiness";
import { useIsOffline, useSession } from "../../hooks/useSession";
import {
  useAssignedWorkOrders,
  useOutboxItems,
} from "../../hooks/workOrders/useWorkOrders";
import NotificationBell from "../layout/NotificationBell";
import HeroCard from "../ui/HeroCard";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Typography from "../ui/Typography";
import Greeting from "./Greeting";

const WARNINGS_BY_READINESS = {
  storageFull:
    "This device is full, so some work orders need a signal. Free some space.",
  tooManyOrders: "Only your 1,000 most urgent work orders work offline.",
};

function SyncSummary() {
  const isOffline = useIsOffline();
  const readiness = useOfflineReadiness();
  const isReady = readiness === "ready";
  const hasFetchFailed = Boolean(useAssignedWorkOrders().query.error);
  const unsentCount = useOutboxItems().length;

  function getMessage() {
    if (unsentCount > 0)
      return `${formatCount(unsentCount, "item")} saved on this device`;
    if (readiness in WARNINGS_BY_READINESS)
      return WARNINGS_BY_READINESS[readiness];
    if (readiness === "missingApp")
      return isOffline
        ? "Keep this page open until you have a signal"
        : "Saving Townkeep on this device…";
    if (isOffline)
      return readiness === "missingOrders"
        ? "Connect once to fetch your work"
        : "Working without a signal";
    if (hasFetchFailed && !isReady) return "Not ready to work offline yet";
    return isReady
      ? "All work sent. Ready to work offline."
      : "Fetching your work…";
  }

  return (
    <Row style={styles.strip}>
      <View
        style={[
          styles.dot,
          (isOffline || !isReady || unsentCount > 0) && styles.warningDot,
        ]}
      />
      <Typography variant="label" color="onNavy">
        {getMessage()}
      </Typography>
    </Row>
  );
}

/** The field worker's Home opens with this in place of the header. */
export default memo(function FieldHero() {
  const navigation = useNavigation();
  const { organization } = useSession();
  const isWide = useIsWide();
  return (
    <HeroCard style={[styles.hero, isWide && styles.wideHero]}>
      {!isWide && (
        <Row spread style={styles.topRow}>
          <IconButton
            icon="menu"
            label="Open menu"
            variant="onNavy"
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
          <Typography variant="overline" color="onNavy" numberOfLines={1}>
            {organization.name}
          </Typography>
          <NotificationBell variant="onNavy" />
        </Row>
      )}
      <Greeting nameVariant="figure" level={1} />
      <SyncSummary />
    </HeroCard>
  );
});

const styles = StyleSheet.create({
  hero: { gap: space.md },
  wideHero: { marginTop: space.md },
  topRow: { margin: -space.xs },
  strip: {
    padding: space.md,
    borderRadius: corners.control,
    backgroundColor: palette.onNavyShade,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: corners.round,
    backgroundColor: palette.successDot,
  },
  warningDot: { backgroundColor: palette.warningDot },
});
