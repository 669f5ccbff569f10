import { AppState } from "react-native";

export function onForeground(listener) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}
