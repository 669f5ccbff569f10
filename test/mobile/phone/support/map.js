/** Drives the native views of react-native-maps. */
import { Platform } from "react-native";
import { fireEvent } from "@testing-library/react-native";

import { findNativeView } from "./actions";
import { native } from "./nativeModules";

export const MAP_VIEW_NAME = Platform.select({
  ios: "RNMapsGoogleMapView",
  android: "RNMapsMapView",
});

export function findMap() {
  return findNativeView(MAP_VIEW_NAME);
}

/** Sends the events of a map that has started and drawn its tiles. */
export async function loadMap() {
  const map = await findMap();
  fireEvent(map, "mapReady");
  fireEvent(map, "mapLoaded");
  return map;
}

export async function placePin({ lat, lng }) {
  fireEvent.press(await loadMap(), {
    nativeEvent: { coordinate: { latitude: lat, longitude: lng } },
  });
}

/** The region that the map was last told to show. */
export function getCameraRegion() {
  const [, , [regionJson]] = native.views.dispatchCommand.mock.calls.findLast(
    ([, commandName]) => commandName === "animateToRegion",
  );
  return JSON.parse(regionJson);
}
