import { useEffect, useRef, useState } from "react";
import {
  formatPosition,
  getBoundsCenter,
  hasPosition,
} from "@townkeep/domain/geo.js";
import { useController } from "react-hook-form";

import { useLocalAction } from "../../hooks/useAction";
import { useServices } from "../../services/RuntimeContext";
import { getStreetBounds } from "../../utils/mapBounds";
import { joinFacts } from "../../utils/text";
import MapPanel from "../map/MapPanel";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import CoordinatesSheet from "./CoordinatesSheet";
import Field from "./Field";

const NO_MAP_ERROR = "Enter coordinates, or use your location.";
const APPROXIMATE_LOCATION_MESSAGE =
  "Your location is only approximate. Allow precise location in your device's settings, or try again outdoors.";

/**
 * Edits `lat` and `lng` by a pin, the device's location or typed coordinates. A form that accepts
 * an address while there is no map passes its `pinRule`, from usePinRule.
 */
export default function LocationField({
  control,
  label = "Location",
  pinRule,
}) {
  const { location } = useServices();
  const latitude = useController({ control, name: "lat" });
  const longitude = useController({ control, name: "lng" });
  const position = { lat: latitude.field.value, lng: longitude.field.value };
  const positionKey = hasPosition(position) ? formatPosition(position) : null;

  const viewportRef = useRef(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [isMapUnavailable, setIsMapUnavailable] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [locationFailure, setLocationFailure] = useState(null);
  const [focus, setFocus] = useState({ positionKey: null, bounds: undefined });

  // The map follows a position that came from elsewhere (the device, an asset), not its own taps.
  if (positionKey && positionKey !== focus.positionKey)
    setFocus({ positionKey, bounds: getStreetBounds(position) });

  const onMapUnavailableChange = pinRule?.onMapUnavailableChange;
  useEffect(() => {
    onMapUnavailableChange?.(isMapUnavailable);
  }, [isMapUnavailable, onMapUnavailableChange]);

  function setPosition({ lat, lng }) {
    setLocationFailure(null);
    longitude.field.onChange(lng);
    latitude.field.onChange(lat);
  }

  function handlePin(pinPosition) {
    setFocus({ ...focus, positionKey: formatPosition(pinPosition) });
    setPosition(pinPosition);
  }

  const locateDevice = useLocalAction(async () => {
    const fix = await location.getFix();
    if (fix.position) setPosition(fix.position);
    else setLocationFailure(fix.failure);
  });

  const error =
    latitude.fieldState.error?.message ?? longitude.fieldState.error?.message;
  const isAddressEnough = pinRule && !pinRule.isPinRequired && !positionKey;

  // A save that was refused while the map was loading has left its error. A change validates again.
  const { onChange: setLatitude } = latitude.field;
  const { onChange: setLongitude } = longitude.field;
  useEffect(() => {
    if (!error || !isAddressEnough) return;
    setLongitude(null);
    setLatitude(null);
  }, [error, isAddressEnough, setLatitude, setLongitude]);

  return (
    <Field
      label={label}
      hint={joinFacts(
        positionKey && `Pin at ${positionKey}`,
        isMapReady &&
          `Tap the map to ${positionKey ? "move it" : "place a pin"}.`,
        isAddressEnough &&
          isMapUnavailable &&
          "The address below is enough. A pin can be added later.",
      )}
      error={error && (isMapUnavailable ? NO_MAP_ERROR : error)}
    >
      <Stack gap="sm">
        <MapPanel
          height={isMapUnavailable ? 120 : 260}
          bounds={focus.bounds}
          markers={
            positionKey
              ? [{ key: "pin", ...position, count: 1, label: "Pin" }]
              : []
          }
          onPress={handlePin}
          onReadyChange={setIsMapReady}
          onUnavailableChange={setIsMapUnavailable}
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
          {!isMapUnavailable && (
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
          )}
          <Button
            label="Enter coordinates"
            icon="navigate-outline"
            variant="outlined"
            grow
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
        {locationFailure && (
          <Banner
            tone="amber"
            message={
              locationFailure === "approximate"
                ? APPROXIMATE_LOCATION_MESSAGE
                : `Your location is not available. ${isMapUnavailable ? "Enter coordinates instead" : "Place the pin by hand"}.`
            }
          />
        )}
      </Stack>
      {isSheetOpen && (
        <CoordinatesSheet
          onApply={setPosition}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
