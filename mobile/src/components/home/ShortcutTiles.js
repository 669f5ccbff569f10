import { StyleSheet } from "react-native";
import { useNavigation } from "@react-navigation/native";

import { space } from "../../constants/spacing";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

const SHORTCUTS = [
  {
    label: "New work order",
    icon: "construct-outline",
    tone: "blue",
    screenName: "NewWorkOrder",
  },
  {
    label: "Take a report",
    icon: "call-outline",
    tone: "green",
    screenName: "TakeReport",
  },
  {
    label: "New schedule",
    icon: "repeat",
    tone: "violet",
    screenName: "NewSchedule",
  },
  {
    label: "Find an asset",
    icon: "cube-outline",
    tone: "amber",
    screenName: "Assets",
  },
];

export default function ShortcutTiles() {
  const navigation = useNavigation();
  return (
    <Row gap="md" wrap align="stretch">
      {SHORTCUTS.map(({ label, icon, tone, screenName }) => (
        <Card
          key={label}
          onPress={() => navigation.navigate(screenName)}
          style={styles.tile}
        >
          <IconTile icon={icon} tone={tone} size={56} />
          <Typography variant="strong" style={styles.label}>
            {label}
          </Typography>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    alignItems: "center",
    paddingHorizontal: space.sm,
  },
  label: { textAlign: "center" },
});
