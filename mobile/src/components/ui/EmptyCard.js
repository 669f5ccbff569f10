import { StyleSheet } from "react-native";

import { space } from "../../constants/spacing";
import Card from "./Card";
import IconTile from "./IconTile";
import Row from "./Row";
import Typography from "./Typography";

/** Says why there is nothing to show. `children` are the buttons for the next step. */
export default function EmptyCard({ icon, tone, title, message, children }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Typography variant="title" style={styles.text}>
        {title}
      </Typography>
      <Typography variant="secondary" style={styles.text}>
        {message}
      </Typography>
      {children ? (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: space.sm, padding: space.xxl },
  text: { maxWidth: 420, textAlign: "center" },
  actions: { justifyContent: "center", marginTop: space.sm },
});
