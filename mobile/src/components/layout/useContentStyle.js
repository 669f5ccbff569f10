import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, space } from "../../constants/spacing";
import { useIsWide } from "../../hooks/useIsWide";

const FLOATING_BUTTON_CLEARANCE = 96;

/** The width and gutters of a screen's content column. */
export function useContentStyle() {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  return {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.content,
    paddingHorizontal: isWide ? space.xxl : space.lg,
    paddingTop: isWide ? space.sm : space.lg,
    paddingBottom:
      insets.bottom + (isWide ? space.xxl : FLOATING_BUTTON_CLEARANCE),
  };
}
