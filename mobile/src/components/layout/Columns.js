import { StyleSheet } from "react-native";

import { useIsWide } from "../../hooks/useIsWide";
import Stack from "../ui/Stack";

/**
 * `main` beside `side` on a desktop, and above it on a phone. Only the styles differ, so that
 * turning a tablet does not remount the panels and close their sheets.
 */
export default function Columns({ main, side }) {
  const isWide = useIsWide();
  return (
    <Stack gap="lg" style={isWide && styles.row}>
      <Stack gap="lg" style={isWide && styles.main}>
        {main}
      </Stack>
      <Stack gap="lg" style={isWide && styles.side}>
        {side}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start" },
  main: { flex: 3 },
  side: { flex: 2 },
});
