import { useDeferredValue } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "../../constants/colors";
import { space } from "../../constants/spacing";
import { useIsWide } from "../../hooks/useIsWide";
import { useServices } from "../../services/RuntimeContext";
import SyncStrip from "../outbox/SyncStrip";
import FloatingButton from "./FloatingButton";
import ScreenHeader from "./ScreenHeader";
import { useContentStyle } from "./useContentStyle";

/**
 * The frame of every signed-in screen; `children` fill it and do their own scrolling.
 *
 * @param {boolean} [props.isTopLevel] Shows the menu button in place of Back.
 * @param {object[]} [props.actions] `{ label, icon, onPress }`: header buttons, or a menu on a phone.
 * @param {object[]} [props.moreActions] Actions that stay in that menu at every width. They may have a `hint`.
 * @param {object} [props.primaryAction] `{ label, onPress }`: the add button, which floats on a phone.
 * @param {import("react").ReactNode} [props.footer] Stays visible above the keyboard.
 */
export default function Screen({
  hasHeader = true,
  footer,
  children,
  ...headerProps
}) {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const { primaryAction } = headerProps;
  const { runAfterPaint } = useServices().appLifecycle;
  // The header answers the tap at once, and the content follows in a background render. In a phone's
  // browser Touchable has already answered it, and that extra frame would only delay the content.
  const isPhoneBrowser = Boolean(runAfterPaint) && !isWide;
  const showsContent = useDeferredValue(true, !hasHeader || isPhoneBrowser);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View
        style={[
          hasHeader && !isWide && styles.statusBar,
          { height: insets.top },
        ]}
      />
      <View role="main" style={styles.main}>
        {isWide && <SyncStrip />}
        {hasHeader && <ScreenHeader {...headerProps} />}
        {!isWide && <SyncStrip />}
        {showsContent && (
          <View style={styles.main}>
            {children}
            {primaryAction && !isWide && !footer ? (
              <FloatingButton {...primaryAction} />
            ) : null}
          </View>
        )}
        {showsContent && footer ? (
          <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
            <View style={[contentStyle, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  statusBar: { backgroundColor: palette.card },
  main: { flex: 1 },
  footer: {
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
  },
  footerContent: {
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.md,
  },
});
