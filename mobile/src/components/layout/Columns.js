import { StyleSheet } from "react-native";

import { useIsWide } from "../../hooks/useIsWide";
import Row from "../ui/Row";
import Stack from "../ui/Stack";

/** `main` beside `side` on a desktop, and above it on a phone. */
export default function Columns({ main, side }) {
  if (!useIsWide()) {
    return (
      <Stack gap="lg">
        {main}
        {side}
      </Stack>
    );
  }
  return (
    <Row gap="lg" align="flex-start">
      <Stack gap="lg" style={styles.main}>
        {main}
      </Stack>
      <Stack gap="lg" style={styles.side}>
        {side}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 3 },
  side: { flex: 2 },
});
