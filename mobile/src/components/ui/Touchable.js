import { Pressable, StyleSheet } from "react-native";

/** The base of everything that can be pressed: a role, press feedback and an optional `hoverStyle`. */
export default function Touchable({
  role = "button",
  disabled = false,
  onPress,
  style,
  hoverStyle,
  ...pressableProps
}) {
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
      onPress={() => onPress()}
      onKeyDown={handleKeyDown}
      style={({ pressed, hovered }) => [
        style,
        hovered && hoverStyle,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.55 },
});
