import { Fragment } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { getLabel, ROLE_LABELS } from "@townkeep/domain/enums.js";
import { LinearGradient } from "expo-linear-gradient";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import CountPill from "../components/ui/CountPill";
import Icon from "../components/ui/Icon";
import IconButton from "../components/ui/IconButton";
import Logo from "../components/ui/Logo";
import Row from "../components/ui/Row";
import Rule from "../components/ui/Rule";
import Stack from "../components/ui/Stack";
import Touchable from "../components/ui/Touchable";
import Typography from "../components/ui/Typography";
import { gradients, palette } from "../constants/colors";
import { corners } from "../constants/corners";
import { space } from "../constants/spacing";
import { useSession } from "../hooks/useSession";
import { useSignOut } from "../hooks/useSignOut";

function SidebarRow({ item: { title, icon, count, isCurrent, onPress } }) {
  const color = isCurrent ? "onNavy" : "onNavyMuted";
  return (
    <Touchable
      aria-current={isCurrent ? "page" : undefined}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
      hoverStyle={styles.hoveredRow}
    >
      <View style={styles.iconSquare}>
        <Icon
          name={isCurrent ? icon : `${icon}-outline`}
          size={17}
          color={color}
        />
      </View>
      <Typography
        variant={isCurrent ? "strong" : "body"}
        color={color}
        style={styles.label}
      >
        {title}
      </Typography>
      <CountPill count={count} />
    </Touchable>
  );
}

function Caption({ title, subtitle }) {
  return (
    <Stack gap="none" grow>
      <Typography variant="strong" color="onNavy" numberOfLines={1}>
        {title}
      </Typography>
      <Typography variant="caption" color="onNavyMuted" numberOfLines={1}>
        {subtitle}
      </Typography>
    </Stack>
  );
}

export default function Sidebar({ groups }) {
  const { member, organization } = useSession();
  const insets = useSafeAreaInsets();
  const signOut = useSignOut();
  return (
    <LinearGradient
      role="navigation"
      aria-label="Menu"
      colors={gradients.hero}
      style={[
        styles.sidebar,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Row gap="md" style={styles.brand}>
        <Logo size={40} />
        <Caption title="Townkeep" subtitle={organization.name} />
      </Row>
      <ScrollView contentContainerStyle={styles.groups}>
        {groups.map(({ title, items }) => (
          <Fragment key={title}>
            <View style={styles.separator}>
              <Rule color="onNavyFill" />
            </View>
            <View>
              {items.map((item) => (
                <SidebarRow key={item.name} item={item} />
              ))}
            </View>
          </Fragment>
        ))}
      </ScrollView>
      <Row style={styles.footer}>
        <Caption
          title={member.name}
          subtitle={getLabel(ROLE_LABELS, member.role)}
        />
        <IconButton
          icon="log-out-outline"
          label="Sign out"
          variant="onNavy"
          onPress={signOut.run}
        />
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sidebar: { flex: 1, backgroundColor: palette.royalNavy },
  brand: { paddingHorizontal: space.lg, paddingVertical: space.md },
  groups: { flexGrow: 1, paddingHorizontal: space.md },
  // The separators take what height is spare, so that the fullest menu fits a window 800 high.
  separator: {
    flexGrow: 1,
    minHeight: space.xs,
    maxHeight: space.md,
    justifyContent: "center",
  },
  row: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.sm,
    borderRadius: corners.small,
    borderLeftWidth: 3,
    borderLeftColor: palette.transparent,
  },
  currentRow: {
    borderLeftColor: palette.sidebarMark,
    backgroundColor: palette.onNavyFill,
  },
  hoveredRow: { backgroundColor: palette.onNavyFill },
  iconSquare: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corners.tag,
    backgroundColor: palette.onNavyFaintFill,
  },
  label: { flex: 1 },
  footer: {
    paddingVertical: space.xs,
    paddingRight: space.sm,
    paddingLeft: space.gutter,
    backgroundColor: palette.onNavyShade,
  },
});
