import { useEffect } from "react";
import { Platform } from "react-native";
import Constants from "expo-constants";

import PhoneMapView from "./PhoneMapView";

/** Google's native SDK ends the app when it is mounted in a build that has no key. */
export default function ConfiguredMapView({ onError, ...mapProps }) {
  const hasKey = Boolean(
    Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS],
  );

  useEffect(() => {
    if (!hasKey) onError("notConfigured");
  }, [hasKey, onError]);

  return hasKey ? <PhoneMapView {...mapProps} /> : null;
}
