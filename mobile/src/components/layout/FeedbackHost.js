import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { elevations } from "../../constants/shadows";
import { space } from "../../constants/spacing";
import { useRuntime } from "../../services/RuntimeContext";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import Typography from "../ui/Typography";

const TOAST_DURATION_MS = 4000;
const LONG_TOAST_DURATION_MS = 10_000;
// Clears the tab bar and a form's footer.
const TOAST_BOTTOM_OFFSET = 104;

function Toast({ toast, onDismiss }) {
  const { id, message, action, isError, isPersistent } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    if (isPersistent) return undefined;
    const timeout = setTimeout(
      () => onDismiss(id),
      action || isError ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [id, message, action, isError, isPersistent, onDismiss]);

  function handleAction() {
    onDismiss(id);
    action.onPress();
  }

  return (
    <Row gap="xs" style={styles.toast}>
      <Typography variant="label" color="onNavy" style={styles.message}>
        {message}
      </Typography>
      {action ? <Button label={action.label} onPress={handleAction} /> : null}
      <IconButton
        icon="close"
        label="Dismiss"
        variant="onNavy"
        onPress={() => onDismiss(id)}
      />
    </Row>
  );
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  resolveConfirmation,
}) {
  const footer = (
    <>
      <Button
        label={cancelLabel}
        variant="quiet"
        grow
        onPress={() => resolveConfirmation(false)}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        grow
        onPress={() => resolveConfirmation(true)}
      />
    </>
  );
  return (
    <Sheet
      isDialog
      title={title}
      onClose={() => resolveConfirmation(false)}
      footer={footer}
    >
      <Typography color="textSecondary">{message}</Typography>
    </Sheet>
  );
}

/** Renders the toasts and the confirmation dialog of store/feedback.js. */
export default function FeedbackHost() {
  const { feedback } = useRuntime();
  const { toasts, confirmation, blocksTaps } = useStore(feedback.store);
  const insets = useSafeAreaInsets();
  return (
    <>
      <View
        role="status"
        style={[styles.toasts, { bottom: insets.bottom + TOAST_BOTTOM_OFFSET }]}
      >
        {toasts.map((toast) => (
          <Toast
            key={toast.id}
            toast={toast}
            onDismiss={feedback.dismissToast}
          />
        ))}
      </View>
      {blocksTaps && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </>
  );
}

const styles = StyleSheet.create({
  toasts: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "flex-end",
    gap: space.sm,
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: 380,
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: corners.card,
    backgroundColor: palette.text,
    boxShadow: elevations.navy,
  },
  message: { flex: 1, paddingVertical: space.sm },
});
