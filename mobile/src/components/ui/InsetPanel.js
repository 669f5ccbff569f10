import { StyleSheet } from "react-native";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import Stack from "./Stack";

/** A pale block that groups content inside a card. */
export default function InsetPanel(stackProps) {
  return <Stack gap="sm" {...stackProps} style={styles.panel} />;
}

const styles = StyleSheet.create({
  panel: {
    padding: space.md,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.inset,
  },
});
