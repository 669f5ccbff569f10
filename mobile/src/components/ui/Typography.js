import { memo } from "react";
import { StyleSheet, Text } from "react-native";
import mapValues from "lodash/mapValues";

import { palette, tones } from "../../constants/colors";
import { textStyles } from "../../constants/typography";

const SECONDARY_VARIANTS = ["secondary", "caption", "overline"];

/** All text. `color` names a palette entry, `tone` a tone's ink, and `level` makes a heading. */
export default memo(function Typography({
  variant = "body",
  color,
  tone,
  level,
  style,
  ...textProps
}) {
  const colorName =
    color ?? (SECONDARY_VARIANTS.includes(variant) ? "textSecondary" : "text");
  return (
    <Text
      role={level ? "heading" : undefined}
      aria-level={level}
      {...textProps}
      style={[
        styles.text,
        variantStyles[variant],
        tone ? toneStyles[tone] : colorStyles[colorName],
        style,
      ]}
    />
  );
});

const variantStyles = StyleSheet.create(
  mapValues(textStyles, (textStyle) => ({ ...textStyle })),
);
const colorStyles = StyleSheet.create(
  mapValues(palette, (color) => ({ color })),
);
const toneStyles = StyleSheet.create(
  mapValues(tones, ({ ink }) => ({ color: ink })),
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
});
