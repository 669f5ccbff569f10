import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { elevations } from "../../constants/shadows";
import { space } from "../../constants/spacing";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

export default function FloatingButton({ label, icon = "add", onPress }) {
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { bottom: insets.bottom + space.lg }]}
    >
      <Icon name={icon} size={28} color="onNavy" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: space.gutter,
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corners.round,
    backgroundColor: palette.royalNavy,
    boxShadow: elevations.navy,
  },
});
