import { StyleSheet } from "react-native";

import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

/** The footer of a list with a selection. `children` are the buttons that act on it. */
export default function SelectionBar({ selection, children }) {
  return (
    <Row wrap spread>
      <Row gap="xs" wrap>
        <IconButton
          icon="close"
          label="Clear selection"
          variant="quiet"
          onPress={selection.clear}
        />
        <Typography variant="strong" aria-live="polite">
          {selection.ids.length} selected
        </Typography>
        {selection.hiddenCount > 0 && (
          <Button
            label={`Untick ${selection.hiddenCount} not in this list`}
            variant="link"
            onPress={selection.removeHidden}
          />
        )}
      </Row>
      <Row wrap style={styles.buttons}>
        {selection.ids.length > 0 && children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, justifyContent: "flex-end" },
});
