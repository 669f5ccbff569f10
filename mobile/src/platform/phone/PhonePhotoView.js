import { useState } from "react";
import { StyleSheet } from "react-native";
import { Image } from "expo-image";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ResumableZoom } from "react-native-zoom-toolkit";

const MAX_SCALE = 5;

// React Native's Image obeys the server's `Cache-Control: no-store`. This one has its own cache.
function CachedImage({ label, ...imageProps }) {
  return (
    <Image
      {...imageProps}
      cachePolicy="disk"
      accessible={Boolean(label)}
      accessibilityLabel={label}
    />
  );
}

function ZoomableImage({ isExternal, ...imageProps }) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  // The viewer is a Modal, which on Android is outside the app's own gesture root.
  return (
    <GestureHandlerRootView
      style={styles.filling}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      <ResumableZoom maxScale={MAX_SCALE}>
        <CachedImage
          {...imageProps}
          contentFit="contain"
          // Android ends the app when it draws more than 25 megapixels, as a resident's photo can have.
          allowDownscaling={isExternal}
          style={{ width, height }}
        />
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}

export default function PhonePhotoView({
  isThumbnail,
  isExternal,
  ...imageProps
}) {
  return isThumbnail ? (
    <CachedImage {...imageProps} contentFit="cover" style={styles.filling} />
  ) : (
    // The key resets the zoom for each photo.
    <ZoomableImage
      key={imageProps.source.uri}
      isExternal={isExternal}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  filling: { width: "100%", height: "100%" },
});
