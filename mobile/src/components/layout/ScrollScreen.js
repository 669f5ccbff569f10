import { ScrollView, StyleSheet } from "react-native";

import { sizes } from "../../constants/spacing";
import Stack from "../ui/Stack";
import Screen from "./Screen";
import { useContentStyle } from "./useContentStyle";
import { useRefreshControl } from "./useRefreshControl";

/** A Screen whose children scroll in one column. `isNarrow` caps it at the width of a form. */
export default function ScrollScreen({
  isNarrow = false,
  canRefresh = true,
  scrollViewRef,
  contentRef,
  children,
  ...screenProps
}) {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl();
  return (
    <Screen {...screenProps}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={canRefresh ? refreshControl : undefined}
        contentContainerStyle={contentStyle}
      >
        <Stack ref={contentRef} gap="lg" style={isNarrow && styles.narrow}>
          {children}
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrow: { maxWidth: sizes.form },
});
