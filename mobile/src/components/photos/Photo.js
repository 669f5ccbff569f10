import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { usePhotoSource } from "../../hooks/usePhotoSource";
import { useIsOffline } from "../../hooks/useSession";
import Icon from "../ui/Icon";

/** A record's uploads and linked photos, in the form that Photo takes. */
export function listPhotos({ photoKeys = [], photoUrls = [] }) {
  return [
    ...photoKeys.map((key) => ({ key })),
    ...photoUrls.map((url) => ({ url })),
  ];
}

/** A square thumbnail of `size`, or the whole picture when `size` is omitted. */
export default function Photo({ photo, size, label }) {
  const query = usePhotoSource(photo, size ? "thumb" : undefined);
  const isOffline = useIsOffline();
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
        <Image
          source={source}
          aria-label={label}
          resizeMode={size ? "cover" : "contain"}
          onError={() => setFailure({ source, isOffline })}
          style={styles.image}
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
  image: { width: "100%", height: "100%" },
});
