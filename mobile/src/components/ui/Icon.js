import { memo } from "react";
import Ionicons from "@expo/vector-icons/Ionicons";

import { palette, tones } from "../../constants/colors";

/** A decorative Ionicons glyph. `color` names a palette entry, and `tone` a tone's ink. */
export default memo(function Icon({
  name,
  size = 20,
  color = "royalNavy",
  tone,
}) {
  return (
    <Ionicons
      name={name}
      size={size}
      color={tone ? tones[tone].ink : palette[color]}
      aria-hidden
    />
  );
});
