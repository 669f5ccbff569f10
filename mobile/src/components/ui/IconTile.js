import { StyleSheet, View } from "react-native";

import { tones } from "../../constants/colors";
import Icon from "./Icon";

/** An icon in a tinted rounded square. */
export default function IconTile({ icon, tone = "brand", size = 44 }) {
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: tones[tone].fill,
        },
      ]}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
