import { useEffect, useState } from "react";
import { Animated, Easing, Platform } from "react-native";

const DURATION_MS = 180;

/** A view that rises by `distance` into its place when it mounts. */
export default function SlideUp({ distance, style, children }) {
  const [translateY] = useState(() => new Animated.Value(distance));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Animated.View style={[style, { transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
