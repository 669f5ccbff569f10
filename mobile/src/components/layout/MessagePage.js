import { StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { space } from "../../constants/spacing";
import EmptyCard from "../ui/EmptyCard";

/** A failure that fills the page and needs neither navigation nor a session. */
export default function MessagePage(cardProps) {
  return (
    <View role="main" style={styles.page}>
      <EmptyCard icon="alert-circle-outline" tone="red" {...cardProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.gutter,
    backgroundColor: palette.page,
  },
});
