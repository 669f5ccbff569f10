import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import noop from "lodash/noop";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { sizes, space } from "../../constants/spacing";
import { useIsWide } from "../../hooks/useIsWide";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Row from "./Row";
import Rule from "./Rule";
import SlideUp from "./SlideUp";
import Typography from "./Typography";

/**
 * A bottom sheet on a phone, and a centred dialog on a desktop or with `isDialog`. Render it only
 * while it is open. iOS cannot present a modal while a sibling is open or closing: to follow a
 * sheet with `confirm`, clear `isVisible` and wait for `onDismiss`, as MenuButton does.
 * Without `isDismissible`, only a button in `footer` closes it.
 */
export default function Sheet({
  title,
  icon,
  onClose,
  footer,
  isDialog = false,
  isVisible = true,
  isDismissible = true,
  onDismiss,
  children,
}) {
  const isCentered = useIsWide() || isDialog;
  const insets = useSafeAreaInsets();
  const handleDismiss = isDismissible ? onClose : noop;

  return (
    <Modal
      visible={isVisible}
      onDismiss={onDismiss}
      supportedOrientations={["portrait", "landscape"]}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={handleDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, isCentered && styles.centered]}
      >
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleDismiss}
        />
        <SlideUp
          distance={isCentered ? 12 : 160}
          style={[
            styles.surface,
            isCentered
              ? styles.dialog
              : {
                  paddingBottom: insets.bottom,
                  paddingLeft: insets.left,
                  paddingRight: insets.right,
                },
          ]}
        >
          {!isCentered && <View style={styles.handle} />}
          <Row style={styles.header}>
            {icon ? <Icon name={icon} size={22} /> : null}
            <Typography variant="heading" level={2} style={styles.title}>
              {title}
            </Typography>
            {isDismissible && (
              <IconButton
                icon="close"
                label="Close"
                variant="quiet"
                onPress={onClose}
              />
            )}
          </Row>
          <Rule />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? (
            <Row wrap style={styles.footer}>
              {footer}
            </Row>
          ) : null}
        </SlideUp>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end" },
  centered: { alignItems: "center", justifyContent: "center" },
  backdrop: {
    position: "absolute",
    inset: 0,
    backgroundColor: palette.backdrop,
  },
  surface: {
    maxHeight: "86%",
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: palette.card,
  },
  dialog: {
    width: "90%",
    maxWidth: sizes.dialog,
    borderRadius: corners.sheet,
    overflow: "hidden",
  },
  handle: {
    alignSelf: "center",
    width: 50,
    height: 5,
    marginTop: space.sm,
    borderRadius: corners.round,
    backgroundColor: palette.handle,
  },
  header: {
    minHeight: sizes.touchTarget + 2 * space.sm,
    paddingLeft: space.gutter,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  title: { flex: 1, marginVertical: space.sm, marginRight: space.xs },
  content: { gap: space.lg, padding: space.gutter },
  footer: {
    flexShrink: 0,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
