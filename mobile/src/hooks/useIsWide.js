import { Dimensions, useWindowDimensions } from "react-native";

import { sizes } from "../constants/spacing";

/** Whether the window has room for the desktop layout, which a phone in landscape does not. */
export function useIsWide() {
  const { width } = useWindowDimensions();
  // Not the window's height, which a keyboard can reduce.
  const screen = Dimensions.get("screen");
  return (
    width >= sizes.wideBreakpoint &&
    Math.min(screen.width, screen.height) > sizes.maxPhoneWidth
  );
}
