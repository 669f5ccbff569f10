import { useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { StatusBar } from "expo-status-bar";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "../../constants/colors";
import { space } from "../../constants/spacing";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Typography from "../ui/Typography";
import Photo from "./Photo";

export default function PhotoViewer({ photos, initialIndex, onClose }) {
  const [index, setIndex] = useState(initialIndex);
  const insets = useSafeAreaInsets();
  const shownIndex = Math.min(index, photos.length - 1);
  const label = `Photo ${shownIndex + 1} of ${photos.length}`;
  const moveBy = (offset) =>
    setIndex((shownIndex + offset + photos.length) % photos.length);

  return (
    <Modal
      supportedOrientations={["portrait", "landscape"]}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photo viewer"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View
        style={[
          styles.viewer,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Row spread style={styles.bar}>
          <Typography variant="title" color="onNavy" aria-live="polite">
            {label}
          </Typography>
          <IconButton
            icon="close"
            label="Close"
            variant="onNavy"
            onPress={onClose}
          />
        </Row>
        <Photo photo={photos[shownIndex]} label={label} />
        {photos.length > 1 && (
          <Row spread style={styles.bar}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              variant="onNavy"
              onPress={() => moveBy(-1)}
            />
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              variant="onNavy"
              onPress={() => moveBy(1)}
            />
          </Row>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: palette.text },
  bar: { padding: space.lg },
});
