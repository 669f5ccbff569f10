import { StyleSheet } from "react-native";
import { LinearGradient } from "expo-linear-gradient";

import { gradients, palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { elevations } from "../../constants/shadows";
import { space } from "../../constants/spacing";

/** The navy card that opens a main screen. Its text uses the `onNavy` colours. */
export default function HeroCard({ children, style }) {
  return (
    <LinearGradient
      colors={gradients.hero}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.lg,
    padding: space.gutter,
    borderRadius: corners.sheet,
    backgroundColor: palette.royalNavy,
    boxShadow: elevations.navy,
  },
});
