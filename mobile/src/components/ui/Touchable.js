import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";

import { useRuntime } from "../../services/RuntimeContext";

/** The base of everything that can be pressed: a role, press feedback and an optional `hoverStyle`. */
export default function Touchable({
  role = "button",
  disabled = false,
  onPress,
  style,
  hoverStyle,
  ...pressableProps
}) {
  const runAfterPaint = useRuntime()?.services.appLifecycle.runAfterPaint;
  const [isPressPending, setIsPressPending] = useState(false);

  // A browser paints on the thread that runs `onPress`, so a quick tap would show nothing until the
  // result is rendered. There the pressed state is painted first.
  function handlePress(event) {
    if (!runAfterPaint || event.nativeEvent?.pointerType !== "touch") {
      onPress();
      return;
    }
    setIsPressPending(true);
    runAfterPaint(() => {
      setIsPressPending(false);
      onPress();
    });
  }

  // react-native-web activates only buttons with the space bar.
  function handleKeyDown(event) {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onKeyDown={handleKeyDown}
      style={({ pressed, hovered }) => [
        style,
        hovered && hoverStyle,
        (pressed || isPressPending) && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.55 },
});
