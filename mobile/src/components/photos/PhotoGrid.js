import { useState } from "react";
import { StyleSheet, View } from "react-native";

import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";
import Photo from "./Photo";
import PhotoViewer from "./PhotoViewer";

/** Thumbnails that open the viewer. With `onRemove`, each has a remove button. */
export default function PhotoGrid({ photos, size = 96, onRemove }) {
  const [viewedIndex, setViewedIndex] = useState(null);
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <View key={photo.key ?? `${index}:${photo.url}`}>
          <Touchable
            aria-label={`View photo ${index + 1}`}
            onPress={() => setViewedIndex(index)}
          >
            <Photo photo={photo} size={size} />
          </Touchable>
          {onRemove && (
            <IconButton
              icon="close"
              label={`Remove photo ${index + 1}`}
              variant="quiet"
              onPress={() => onRemove(photo)}
              style={styles.remove}
            />
          )}
        </View>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  remove: { position: "absolute", top: -2, right: -2 },
});
