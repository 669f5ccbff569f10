import { Image, StyleSheet } from "react-native";

export default function BrowserPhotoView({
  source,
  label,
  isThumbnail,
  onError,
}) {
  return (
    <Image
      source={source}
      aria-label={label}
      resizeMode={isThumbnail ? "cover" : "contain"}
      onError={onError}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: "100%", height: "100%" },
});
