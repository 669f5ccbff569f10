import { useState } from "react";
import { StyleSheet, View } from "react-native";

import CountPill, { formatBadgeCount } from "../components/ui/CountPill";
import Icon from "../components/ui/Icon";
import Touchable from "../components/ui/Touchable";
import Typography from "../components/ui/Typography";
import WorkOrderPickerSheet from "../components/workOrders/WorkOrderPickerSheet";
import { palette } from "../constants/colors";
import { corners } from "../constants/corners";
import { elevations } from "../constants/shadows";
import { space } from "../constants/spacing";
import { useBadgeCounts } from "../hooks/useBadgeCounts";
import { useMemberValue, usePermission } from "../hooks/useSession";

function TabLabel({ label, color }) {
  return (
    <Typography
      variant="tabLabel"
      color={color}
      numberOfLines={1}
      allowFontScaling={false}
    >
      {label}
    </Typography>
  );
}

function TabButton({ label, icon, count = 0, isSelected = false, onPress }) {
  const color = isSelected ? "onNavy" : "onNavyMuted";
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${formatBadgeCount(count)}` : label}
      aria-current={isSelected ? "page" : undefined}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={22}
        color={color}
      />
      <TabLabel label={label} color={color} />
      <CountPill count={count} style={styles.count} />
      <View style={[styles.dot, isSelected && styles.selectedDot]} />
    </Touchable>
  );
}

/** Opens the log entry form of the timer's order, or asks which order. */
function LogWorkButton({ navigation }) {
  const timer = useMemberValue("timer");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openForm = (workOrderId) =>
    navigation.navigate("LogWork", { workOrderId });
  return (
    <>
      <Touchable
        onPress={() =>
          timer ? openForm(timer.workOrderId) : setIsPickerOpen(true)
        }
        style={[styles.tab, styles.raisedTab]}
      >
        <View style={styles.disc}>
          <Icon name={timer ? "stopwatch" : "add"} size={30} color="onNavy" />
        </View>
        <TabLabel label="Log work" color="onNavy" />
        <View style={styles.dot} />
      </Touchable>
      {isPickerOpen && (
        <WorkOrderPickerSheet
          title="Log work on"
          onSelect={({ id }) => openForm(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export default function TabBar({
  state,
  navigation,
  destinations,
  bottomInset,
}) {
  const counts = useBadgeCounts();
  const isFieldWorker = usePermission("reportFromField");
  const currentName = state.routes[state.index].name;
  return (
    <View
      role="navigation"
      aria-label="Tabs"
      style={[styles.bar, { paddingBottom: Math.max(bottomInset, space.sm) }]}
    >
      {destinations.map(({ name, tabLabel, icon }) => (
        <TabButton
          key={name}
          label={tabLabel}
          icon={icon}
          count={counts[name]}
          isSelected={name === currentName}
          onPress={() => navigation.navigate(name, undefined, { merge: true })}
        />
      ))}
      {isFieldWorker && (
        <>
          <LogWorkButton navigation={navigation} />
          <TabButton
            label="Report"
            icon="megaphone"
            onPress={() => navigation.navigate("ReportProblem")}
          />
          <TabButton
            label="Unsent"
            icon="cloud-upload"
            count={counts.UnsentWork}
            onPress={() => navigation.navigate("UnsentWork")}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "flex-end",
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    backgroundColor: palette.deepNavy,
    boxShadow: elevations.tabBar,
  },
  tab: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 3,
    borderRadius: corners.control,
  },
  raisedTab: { marginTop: -space.xl },
  count: { position: "absolute", top: 6, left: "50%", marginLeft: 3 },
  dot: { width: 4, height: 4, borderRadius: corners.round },
  selectedDot: { backgroundColor: palette.onNavy },
  disc: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corners.round,
    borderWidth: 3.5,
    borderColor: palette.onNavy,
    backgroundColor: palette.success,
    boxShadow: elevations.navy,
  },
});
