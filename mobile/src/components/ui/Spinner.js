import { ActivityIndicator, StyleSheet } from "react-native";

import { palette } from "../../constants/colors";
import { space } from "../../constants/spacing";

export default function Spinner() {
  return (
    <ActivityIndicator
      size="large"
      color={palette.royalNavy}
      aria-label="Loading"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xxl },
});
