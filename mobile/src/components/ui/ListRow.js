import { StyleSheet, View } from "react-native";

import { corners } from "../../constants/corners";
import { sizes, space } from "../../constants/spacing";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** An icon or `leading` element, up to three lines above any `tags`, and a `trailing` element. A button with `onPress`. */
export default function ListRow({
  icon,
  tone,
  leading,
  overline,
  title,
  subtitle,
  tags,
  trailing,
  numberOfLines,
  onPress,
  ...touchableProps
}) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        {overline ? (
          <Typography variant="overline">{overline}</Typography>
        ) : null}
        <Typography variant="strong" numberOfLines={numberOfLines}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="secondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Typography>
        ) : null}
        {tags}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touchableProps} onPress={onPress} style={styles.row}>
      {content}
      {!touchableProps.role && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    borderRadius: corners.small,
  },
  text: { flex: 1, gap: 2 },
});
