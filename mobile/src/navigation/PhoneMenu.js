import { ScrollView, StyleSheet, View } from "react-native";
import { getLabel, ROLE_LABELS } from "@townkeep/domain/enums.js";
import { LinearGradient } from "expo-linear-gradient";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { version } from "../../package.json";
import Button from "../components/ui/Button";
import Card from "../components/ui/Card";
import CountPill from "../components/ui/CountPill";
import Icon from "../components/ui/Icon";
import IconTile from "../components/ui/IconTile";
import Logo from "../components/ui/Logo";
import Stack from "../components/ui/Stack";
import Typography from "../components/ui/Typography";
import { gradients, palette } from "../constants/colors";
import { corners } from "../constants/corners";
import { space } from "../constants/spacing";
import { useDebouncedValue } from "../hooks/useDebouncedValue";
import { useSession } from "../hooks/useSession";
import { useSignOut } from "../hooks/useSignOut";
import { joinFacts } from "../utils/text";

const CLOSE_ANIMATION_MS = 400;

function MenuRow({ item: { title, icon, count, isCurrent, onPress } }) {
  return (
    <Card
      aria-current={isCurrent ? "page" : undefined}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <IconTile icon={isCurrent ? icon : `${icon}-outline`} size={34} />
      <Typography
        variant="strong"
        color={isCurrent ? "onNavy" : "text"}
        style={styles.label}
      >
        {title}
      </Typography>
      <CountPill count={count} />
      <Icon
        name={isCurrent ? "checkmark-circle" : "chevron-forward"}
        size={18}
        color={isCurrent ? "successDot" : "textMuted"}
      />
    </Card>
  );
}

export default function PhoneMenu({ groups, isOpen }) {
  const { member, organization } = useSession();
  const insets = useSafeAreaInsets();
  const signOut = useSignOut();
  const wasOpen = useDebouncedValue(isOpen, CLOSE_ANIMATION_MS);
  // A closed drawer is only moved off screen, where its buttons would still take keyboard focus.
  if (!isOpen && !wasOpen) return null;

  return (
    <View role="navigation" aria-label="Menu" style={styles.menu}>
      <LinearGradient
        colors={gradients.brand}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.header, { paddingTop: insets.top + space.gutter }]}
      >
        <Logo size={52} />
        <Stack gap="xs" grow>
          <Typography variant="panelTitle" color="onNavy" numberOfLines={2}>
            {organization.name}
          </Typography>
          <Typography variant="caption" color="onNavyMuted" numberOfLines={2}>
            {joinFacts(member.name, getLabel(ROLE_LABELS, member.role))}
          </Typography>
        </Stack>
      </LinearGradient>
      <ScrollView contentContainerStyle={styles.groups}>
        {groups.map(({ title, items }) => (
          <View key={title} style={styles.group}>
            <Typography variant="overline">{title}</Typography>
            {items.map((item) => (
              <MenuRow key={item.name} item={item} />
            ))}
          </View>
        ))}
      </ScrollView>
      <Stack
        gap="sm"
        style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}
      >
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="dangerTinted"
          onPress={signOut.run}
        />
        <Typography variant="caption" style={styles.version}>
          Townkeep {version}
        </Typography>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.gutter,
    borderBottomLeftRadius: corners.sheet,
    borderBottomRightRadius: corners.sheet,
    backgroundColor: palette.deepNavy,
  },
  groups: { gap: space.lg, padding: space.lg },
  group: { gap: 6 },
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    padding: 0,
    paddingHorizontal: space.sm,
    borderRadius: corners.control,
  },
  currentRow: {
    borderColor: palette.deepNavy,
    backgroundColor: palette.deepNavy,
  },
  label: { flex: 1 },
  footer: {
    padding: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
  },
  version: { textAlign: "center" },
});
