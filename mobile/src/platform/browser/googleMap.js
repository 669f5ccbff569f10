import { useEffect } from "react";
import { importLibrary, setOptions } from "@googlemaps/js-api-loader";
import {
  AdvancedMarker,
  APIProvider,
  Map as GoogleMap,
  useMap,
} from "@vis.gl/react-google-maps";
import once from "lodash/once";

import MarkerBadge from "../../components/map/MarkerBadge";

const LIBRARY_NAMES = ["core", "maps", "marker"];

const configureLoader = once(setOptions);

function MapContent({
  bounds,
  markers,
  settings,
  onPress,
  onViewportChange,
  onLoad,
}) {
  const map = useMap();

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

function LoadedMapView(mapProps) {
  return (
    <APIProvider apiKey={mapProps.settings.browserKey}>
      <MapContent {...mapProps} />
    </APIProvider>
  );
}

/**
 * Loads Google's script and resolves to the map component. APIProvider can load it too, but after
 * one failure it never renders a map again until the page is reloaded.
 */
export async function loadMapView(browserKey) {
  configureLoader({ key: browserKey, authReferrerPolicy: "origin" });
  await Promise.all(LIBRARY_NAMES.map((name) => importLibrary(name)));
  return LoadedMapView;
}
