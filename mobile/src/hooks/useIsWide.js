import { useWindowDimensions } from "react-native";

import { sizes } from "../constants/spacing";

/** Whether the window has room for the desktop layout. */
export function useIsWide() {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
