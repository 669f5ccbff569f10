import { useEffect } from "react";
import {
  AdvancedMarker,
  APILoadingStatus,
  APIProvider,
  Map as GoogleMap,
  useApiLoadingStatus,
  useMap,
} from "@vis.gl/react-google-maps";

import MarkerBadge from "../../components/map/MarkerBadge";

const FAILED_STATUSES = [
  APILoadingStatus.FAILED,
  APILoadingStatus.AUTH_FAILURE,
];

function LoadedMap({
  bounds,
  markers,
  settings,
  onPress,
  onViewportChange,
  onLoad,
  onError,
}) {
  const map = useMap();
  const hasFailed = FAILED_STATUSES.includes(useApiLoadingStatus());

  useEffect(() => {
    if (hasFailed) onError();
  }, [hasFailed, onError]);

  useEffect(() => {
    // Google reports a rejected key only through this global.
    window.gm_authFailure = onError;
  }, [onError]);

  useEffect(() => {
    map?.fitBounds(bounds, 0);
  }, [map, bounds]);

  return (
    <GoogleMap
      mapId={settings.mapId}
      defaultBounds={bounds}
      disableDefaultUI
      zoomControl
      clickableIcons={false}
      onTilesLoaded={onLoad}
      onIdle={(event) =>
        onViewportChange({
          bounds: event.map.getBounds().toJSON(),
          zoom: event.map.getZoom(),
        })
      }
      onClick={({ detail }) => detail.latLng && onPress?.(detail.latLng)}
    >
      {markers.map(
        ({ key, lat, lng, count, label, onPress: onMarkerPress }) => (
          <AdvancedMarker
            key={key}
            position={{ lat, lng }}
            title={label}
            anchorLeft="-50%"
            anchorTop="-50%"
            onClick={onMarkerPress}
          >
            <MarkerBadge count={count} />
          </AdvancedMarker>
        ),
      )}
    </GoogleMap>
  );
}

export default function BrowserMapView(props) {
  const { settings, onError } = props;

  useEffect(() => {
    if (!settings.browserKey) onError();
  }, [settings.browserKey, onError]);

  if (!settings.browserKey) return null;
  return (
    <APIProvider
      apiKey={settings.browserKey}
      authReferrerPolicy="origin"
      onError={onError}
    >
      <LoadedMap {...props} />
    </APIProvider>
  );
}
