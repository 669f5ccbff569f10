import { useEffect, useState } from "react";

export default function BrowserMapView({ onError, ...mapProps }) {
  const { browserKey, mapId } = mapProps.settings;
  const [LoadedMapView, setLoadedMapView] = useState(null);

  useEffect(() => {
    // Without a map ID, Google draws the map but none of its markers.
    if (!browserKey || !mapId) {
      onError(browserKey === undefined ? "failed" : "notConfigured");
      return;
    }
    // Google reports a rejected key only through this global.
    window.gm_authFailure = onError;
    // Not React's lazy(), whose failure would replace the whole form with an error page.
    import("./googleMap")
      .then(({ loadMapView }) => loadMapView(browserKey))
      .then((MapView) => setLoadedMapView(() => MapView))
      .catch(() => onError());
  }, [browserKey, mapId, onError]);

  return LoadedMapView && <LoadedMapView {...mapProps} />;
}
