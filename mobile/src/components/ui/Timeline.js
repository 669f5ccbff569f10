import { StyleSheet, View } from "react-native";

import { palette, tones } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import Icon from "./Icon";
import Row from "./Row";
import Typography from "./Typography";

/** `events` are `{ key, icon, tone, title, subtitle, note, tag }`, joined by a line. */
export default function Timeline({ events }) {
  return (
    <View role="list">
      {events.map(
        ({ key, icon, tone = "grey", title, subtitle, note, tag }, index) => {
          const isLast = index === events.length - 1;
          return (
            <Row key={key} role="listitem" gap="md" align="stretch">
              <View style={styles.track}>
                <View
                  style={[styles.disc, { backgroundColor: tones[tone].fill }]}
                >
                  <Icon name={icon} size={14} tone={tone} />
                </View>
                {!isLast && <View style={styles.line} />}
              </View>
              <View style={[styles.text, !isLast && styles.spaced]}>
                <Row wrap>
                  <Typography variant="strong">{title}</Typography>
                  {tag}
                </Row>
                <Typography variant="secondary">{subtitle}</Typography>
                {note ? (
                  <Typography color="textSecondary">{note}</Typography>
                ) : null}
              </View>
            </Row>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: "center" },
  disc: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corners.round,
  },
  line: { flex: 1, width: 2, backgroundColor: palette.handle },
  text: { flex: 1, paddingTop: 3 },
  spaced: { paddingBottom: space.lg },
});
