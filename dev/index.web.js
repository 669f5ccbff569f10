import { registerApp } from "@townkeep/mobile/registerApp";
import { createBrowserServices } from "@townkeep/mobile/src/platform/browser/createBrowserServices";

import DrawnMapView from "./standIns/DrawnMapView";

const services = createBrowserServices();

function DevelopmentMapView(mapProps) {
  const MapView = mapProps.settings.browserKey
    ? services.MapView
    : DrawnMapView;
  return <MapView {...mapProps} />;
}

registerApp({ ...services, MapView: DevelopmentMapView });
