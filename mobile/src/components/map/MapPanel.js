import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsFocused } from "@react-navigation/native";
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
// An undefined key is unknown, whereas the server sends null for one that is not set.
const UNKNOWN_SETTINGS = { area: null };

function MapFailure({ message, onRetry }) {
  return (
    <View style={styles.failure}>
      <Icon name="map-outline" size={28} color="textSecondary" />
      <Typography variant="secondary" role="status" style={styles.failureText}>
        {message}
      </Typography>
      {onRetry && (
        <Button label="Reload map" variant="outlined" onPress={onRetry} />
      )}
    </View>
  );
}

function RetryingMap({
  bounds,
  settings,
  onRetry,
  onReadyChange = noop,
  onUnavailableChange = noop,
  onViewportChange = noop,
  ...mapProps
}) {
  const { MapView } = useServices();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [wasOffline, setWasOffline] = useState(isOffline);
  // "loading", "loaded", "timedOut", "failed" or "notConfigured".
  const [status, setStatus] = useState("loading");
  const [retryCount, setRetryCount] = useState(0);
  const handleLoad = useCallback(() => setStatus("loaded"), []);
  const handleError = useCallback((reason = "failed") => setStatus(reason), []);
  // Fixed at mount, so that a refreshed area does not move a map that the user has panned.
  const [areaBounds] = useState(() =>
    settings.area
      ? padBounds(settings.area, MIN_AREA_PADDING_DEGREES)
      : WORLD_BOUNDS,
  );
  const isUnavailable = status === "timedOut" || status === "failed";

  function reloadMap() {
    setStatus("loading");
    setRetryCount(retryCount + 1);
  }

  function handleRetry() {
    onRetry();
    reloadMap();
  }

  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    if (!isOffline && isUnavailable) reloadMap();
  }

  useEffect(() => {
    if (status !== "loaded") return undefined;
    onReadyChange(true);
    return () => onReadyChange(false);
  }, [status, onReadyChange]);

  useEffect(() => {
    onUnavailableChange(isUnavailable || status === "notConfigured");
  }, [isUnavailable, status, onUnavailableChange]);

  // A map on a covered screen draws no tiles, which is not a failure.
  useEffect(() => {
    if (status !== "loading" || !isFocused) return undefined;
    const timeout = setTimeout(setStatus, LOAD_TIMEOUT_MS, "timedOut");
    return () => clearTimeout(timeout);
  }, [status, isFocused]);

  // After a timeout the map keeps loading under the message, so a slow connection still gets one.
  return (
    <>
      {status !== "failed" && status !== "notConfigured" && (
        <View key={retryCount} style={StyleSheet.absoluteFill}>
          <MapView
            {...mapProps}
            bounds={bounds ?? areaBounds}
            settings={settings}
            onViewportChange={onViewportChange}
            onLoad={handleLoad}
            onError={handleError}
          />
        </View>
      )}
      {isUnavailable && (
        <MapFailure
          message="The map could not load. Everything else still works."
          onRetry={handleRetry}
        />
      )}
      {status === "notConfigured" && (
        <MapFailure message="Maps are not set up. Ask whoever runs Townkeep for you. Everything else still works." />
      )}
    </>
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
  const settings = settingsQuery.data ?? UNKNOWN_SETTINGS;

  return (
    <View
      style={[styles.frame, height ? { minHeight: height } : styles.filling]}
    >
      {settingsQuery.isFetched ? (
        <RetryingMap
          // Settings that arrive after a failed request start the map again.
          key={`${Boolean(settings.area)}:${settings.browserKey}`}
          {...mapProps}
          isReadOnly={!mapProps.onPress && !mapProps.onViewportChange}
          settings={settings}
          onRetry={settingsQuery.refetch}
        />
      ) : (
        <Spinner />
      )}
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
  failure: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.lg,
    backgroundColor: palette.track,
  },
  failureText: { maxWidth: 320, textAlign: "center" },
});
