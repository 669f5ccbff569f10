import { StyleSheet } from "react-native";

import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import Card from "./Card";
import IconTile from "./IconTile";
import Row from "./Row";
import Typography from "./Typography";

/** A titled card. `action` is an element shown at the right of the title. */
export default function Panel({ title, icon, action, children, style }) {
  return (
    <Card style={[styles.panel, style]}>
      <Row spread wrap>
        <Row style={styles.title}>
          {icon ? <IconTile icon={icon} size={34} /> : null}
          <Typography variant="panelTitle" level={2}>
            {title}
          </Typography>
        </Row>
        {action}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.lg, borderRadius: corners.panel },
  title: { flexShrink: 1 },
});
