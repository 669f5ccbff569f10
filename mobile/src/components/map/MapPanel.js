import { Suspense, useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import noop from "lodash/noop";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useIsOffline } from "../../hooks/useSession";
import { useServices } from "../../services/RuntimeContext";
import { padBounds, WORLD_BOUNDS } from "../../utils/mapBounds";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Spinner from "../ui/Spinner";
import Typography from "../ui/Typography";

const LOAD_TIMEOUT_MS = 20_000;
const MIN_AREA_PADDING_DEGREES = 0.002;
const NO_SETTINGS = { area: null, browserKey: null, mapId: null };

function MapAttempt({
  bounds,
  settings,
  onError,
  onReadyChange = noop,
  onViewportChange = noop,
  ...mapProps
}) {
  const { MapView } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);
  // Fixed at mount, so that a refreshed area does not move a map that the user has panned.
  const [areaBounds] = useState(() =>
    settings.area
      ? padBounds(settings.area, MIN_AREA_PADDING_DEGREES)
      : WORLD_BOUNDS,
  );

  useEffect(() => {
    if (isLoaded) {
      onReadyChange(true);
      return () => onReadyChange(false);
    }
    const timeout = setTimeout(onError, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isLoaded, onError, onReadyChange]);

  return (
    <Suspense fallback={<Spinner />}>
      <MapView
        {...mapProps}
        bounds={bounds ?? areaBounds}
        settings={settings}
        onViewportChange={onViewportChange}
        onLoad={handleLoad}
        onError={onError}
      />
    </Suspense>
  );
}

/**
 * The MapView service in a frame, opened on `bounds` or else the organization's area. It says so
 * when the map cannot load, and tries again when the connection returns. Without a `height` it fills.
 */
export default function MapPanel({ height, ...mapProps }) {
  const settingsQuery = useApiQuery("getMapSettings", undefined, {
    refetchInterval: false,
  });
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);
  const [wasOffline, setWasOffline] = useState(isOffline);
  const handleError = useCallback(() => setHasFailed(true), []);

  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    if (!isOffline) setHasFailed(false);
  }

  function handleRetry() {
    settingsQuery.refetch();
    setHasFailed(false);
  }

  function renderContent() {
    if (hasFailed) {
      return (
        <View style={styles.failure}>
          <Icon name="map-outline" size={28} color="textSecondary" />
          <Typography
            variant="secondary"
            role="status"
            style={styles.failureText}
          >
            The map could not load. Lists still work, and a pin can be placed
            once it is back.
          </Typography>
          <Button label="Reload map" variant="outlined" onPress={handleRetry} />
        </View>
      );
    }
    if (settingsQuery.isPending) return <Spinner />;
    const settings = settingsQuery.data ?? NO_SETTINGS;
    return (
      <MapAttempt
        key={Boolean(settings.area)}
        {...mapProps}
        settings={settings}
        onError={handleError}
      />
    );
  }

  return (
    <View
      style={[
        styles.frame,
        height
          ? { [hasFailed ? "minHeight" : "height"]: height }
          : styles.filling,
      ]}
    >
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    justifyContent: "center",
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: palette.handle,
    backgroundColor: palette.track,
  },
  filling: { flex: 1 },
  failure: { alignItems: "center", gap: space.sm, padding: space.lg },
  failureText: { maxWidth: 320, textAlign: "center" },
});
