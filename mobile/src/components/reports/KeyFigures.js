import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { listKeyFigures } from "../../utils/finance/reportFigures";
import { joinFacts } from "../../utils/text";
import Row from "../ui/Row";
import StatTile from "../ui/StatTile";

/** The quantity, response and budget of a report's total or of one row, where it has them. */
export default function KeyFigures({ figures }) {
  const keyFigures = listKeyFigures(figures, useFormat());
  if (keyFigures.length === 0) return null;
  return (
    <Row gap="md" align="stretch" wrap>
      {keyFigures.map(({ field, label, value, notes }) => (
        <View key={field} role="group" aria-label={label} style={styles.cell}>
          <StatTile value={value} label={joinFacts(label, ...notes)} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
