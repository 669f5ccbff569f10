import { useEffect, useState } from "react";
import { Marker } from "react-native-maps";

import MarkerBadge from "../../components/map/MarkerBadge";
import { palette } from "../../constants/colors";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const BADGE_DRAW_TIME_MS = 1000;

/** A pin, or a cluster's badge. The badge is drawn once, so a new `count` needs a new key. */
export default function PhoneMapMarker({ lat, lng, count, label, onPress }) {
  const isCluster = count > 1;
  // While this is true, iOS redraws the badge on every frame.
  const [tracksViewChanges, setTracksViewChanges] = useState(isCluster);

  useEffect(() => {
    if (!tracksViewChanges) return undefined;
    const timeout = setTimeout(setTracksViewChanges, BADGE_DRAW_TIME_MS, false);
    return () => clearTimeout(timeout);
  }, [tracksViewChanges]);

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={isCluster ? CENTER_ANCHOR : undefined}
      pinColor={palette.royalNavy}
      accessibilityLabel={label}
      tracksViewChanges={tracksViewChanges}
      onPress={onPress}
    >
      {isCluster ? <MarkerBadge count={count} /> : null}
    </Marker>
  );
}
