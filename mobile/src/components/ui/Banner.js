import { useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";

import { tones } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import Button from "./Button";
import Icon from "./Icon";
import Row from "./Row";
import Typography from "./Typography";

const ICON_BY_TONE = {
  red: "alert-circle",
  amber: "warning",
  green: "checkmark-circle",
};

/** A tinted message. `action` and `secondaryAction` are `{ label, onPress }`. Red and amber ones are announced at once. */
export default function Banner({
  message,
  tone = "blue",
  icon = ICON_BY_TONE[tone] ?? "information-circle",
  action,
  secondaryAction,
}) {
  const role = ["red", "amber"].includes(tone) ? "alert" : "status";

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios" && role === "alert")
      AccessibilityInfo.announceForAccessibility(message);
  }, [role, message]);

  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].fill }]}>
      <Row role={role} aria-live="polite" style={styles.message}>
        <Icon name={icon} tone={tone} />
        <Typography variant="label" tone={tone}>
          {message}
        </Typography>
      </Row>
      {action ? (
        <Row>
          {secondaryAction ? (
            <Button variant="link" {...secondaryAction} />
          ) : null}
          <Button variant="link" {...action} />
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: space.md,
    borderRadius: corners.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    paddingVertical: space.md,
  },
});
