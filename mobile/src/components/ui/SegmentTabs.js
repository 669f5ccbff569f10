import { StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { sizes, space } from "../../constants/spacing";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** One of `options` (`{ value, label, icon }`). `showsLabels={false}` leaves only the icons. */
export default function SegmentTabs({
  label,
  options,
  value,
  onChange,
  showsLabels = true,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.container}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onNavy" : "textSecondary";
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon ? (
              <Icon name={option.icon} size={18} color={color} />
            ) : null}
            {showsLabels && (
              <Typography variant="label" color={color}>
                {option.label}
              </Typography>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: palette.handle,
    backgroundColor: palette.card,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: corners.small,
  },
  selected: { backgroundColor: palette.royalNavy },
});
