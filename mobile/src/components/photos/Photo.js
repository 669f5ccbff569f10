import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { usePhotoSource } from "../../hooks/usePhotoSource";
import { useIsOffline } from "../../hooks/useSession";
import { useServices } from "../../services/RuntimeContext";
import Icon from "../ui/Icon";

/** A square thumbnail of `size`, or the whole picture when `size` is omitted. */
export default function Photo({ photo, size, label }) {
  const { PhotoView } = useServices();
  const isOffline = useIsOffline();
  // With no signal, the viewer enlarges the thumbnail, which can have an offline copy.
  const query = usePhotoSource(photo, size || isOffline ? "thumb" : undefined);
  const [failure, setFailure] = useState(null);
  const source = query.data;
  // A download that failed without a connection is tried again when it returns.
  const hasFailed =
    failure?.source === source && failure?.isOffline === isOffline;
  const frameStyle = size
    ? [styles.thumbnail, { width: size, height: size, borderRadius: size / 5 }]
    : styles.full;

  return (
    <View style={[styles.frame, frameStyle]}>
      {source && !hasFailed ? (
        <PhotoView
          source={source}
          label={label}
          isThumbnail={Boolean(size)}
          isExternal={Boolean(photo.url)}
          onError={() => setFailure({ source, isOffline })}
        />
      ) : (
        <Icon
          name={
            query.error?.isNetworkError
              ? "cloud-offline-outline"
              : "image-outline"
          }
          color="textMuted"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", alignItems: "center", justifyContent: "center" },
  thumbnail: { backgroundColor: palette.track },
  full: { flex: 1 },
});
