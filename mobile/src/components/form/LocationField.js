import { useRef, useState } from "react";
import { getBoundsCenter, hasPosition } from "@townkeep/domain/geo.js";
import { useController } from "react-hook-form";

import { useLocalAction } from "../../hooks/useAction";
import { useServices } from "../../services/RuntimeContext";
import { formatPosition, getStreetBounds } from "../../utils/mapBounds";
import { joinFacts } from "../../utils/text";
import MapPanel from "../map/MapPanel";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Field from "./Field";

/** Edits `lat` and `lng` by a pin or the device's location. */
export default function LocationField({ control, label = "Location" }) {
  const { location } = useServices();
  const latitude = useController({ control, name: "lat" });
  const longitude = useController({ control, name: "lng" });
  const position = { lat: latitude.field.value, lng: longitude.field.value };
  const positionKey = hasPosition(position) ? formatPosition(position) : null;

  const viewportRef = useRef(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [isLocationUnavailable, setIsLocationUnavailable] = useState(false);
  const [focus, setFocus] = useState({ positionKey: null, bounds: undefined });

  // The map follows a position that came from elsewhere (the device, an asset), not its own taps.
  if (positionKey && positionKey !== focus.positionKey)
    setFocus({ positionKey, bounds: getStreetBounds(position) });

  function setPosition({ lat, lng }) {
    longitude.field.onChange(lng);
    latitude.field.onChange(lat);
  }

  function handlePin(pinPosition) {
    setFocus({ ...focus, positionKey: formatPosition(pinPosition) });
    setPosition(pinPosition);
  }

  const locateDevice = useLocalAction(async () => {
    const devicePosition = await location.getPosition();
    setIsLocationUnavailable(!devicePosition);
    if (devicePosition) setPosition(devicePosition);
  });

  return (
    <Field
      label={label}
      hint={joinFacts(
        positionKey && `Pin at ${positionKey}`,
        isMapReady &&
          `Tap the map to ${positionKey ? "move it" : "place a pin"}.`,
      )}
      error={
        latitude.fieldState.error?.message ??
        longitude.fieldState.error?.message
      }
    >
      <Stack gap="sm">
        <MapPanel
          height={260}
          bounds={focus.bounds}
          markers={
            positionKey
              ? [{ key: "pin", ...position, count: 1, label: "Pin" }]
              : []
          }
          onPress={handlePin}
          onReadyChange={setIsMapReady}
          onViewportChange={(viewport) => {
            viewportRef.current = viewport;
          }}
        />
        <Row wrap>
          <Button
            label="Use my location"
            icon="locate"
            variant="tinted"
            grow
            isBusy={locateDevice.isRunning}
            onPress={locateDevice.run}
          />
          <Button
            label="Pin map center"
            icon="pin-outline"
            variant="outlined"
            grow
            disabled={!isMapReady}
            onPress={() =>
              handlePin(getBoundsCenter(viewportRef.current.bounds))
            }
          />
        </Row>
        {isLocationUnavailable && (
          <Banner
            tone="amber"
            message={`Your location is not available. Place the pin by hand${isMapReady ? "" : " once the map is available"}.`}
          />
        )}
      </Stack>
    </Field>
  );
}
