/** The fictional town of Alder Falls. Points are `[metersEast, metersNorth]` of the town hall. */
import { METERS_PER_DEGREE } from "@townkeep/domain/geo.js";

const CENTER = { lat: 42.61, lng: -72.93 };

export function toPosition([east, north]) {
  return {
    lat: CENTER.lat + north / METERS_PER_DEGREE,
    lng:
      CENTER.lng +
      east / (METERS_PER_DEGREE * Math.cos((CENTER.lat * Math.PI) / 180)),
  };
}

// prettier-ignore
export const STREETS = [
  { name: "Main Street", from: [-1500, -40], to: [1500, 40], isMajor: true },
  { name: "Mill Road", from: [40, -1100], to: [-40, 1100], isMajor: true },
  { name: "Depot Road", from: [-1400, -950], to: [-20, -10], isMajor: true },
  { name: "Maple Street", from: [-1200, 230], to: [1200, 290] },
  { name: "Church Street", from: [-1200, 490], to: [1200, 550] },
  { name: "Orchard Lane", from: [-850, 770], to: [850, 810] },
  { name: "School Street", from: [-1200, -300], to: [1250, -230] },
  { name: "Foundry Street", from: [-800, -550], to: [1250, -500] },
  { name: "Cedar Lane", from: [-380, -800], to: [880, -770] },
  { name: "Prospect Avenue", from: [-1180, -800], to: [-1210, 490] },
  { name: "Elm Avenue", from: [-800, -550], to: [-850, 770] },
  { name: "Union Avenue", from: [-380, -800], to: [-440, 780] },
  { name: "Birch Avenue", from: [450, -780], to: [390, 800] },
  { name: "Quarry Avenue", from: [880, -770], to: [830, 810] },
  { name: "River Road", from: [1260, -700], to: [1190, 750] },
];

// prettier-ignore
export const PARKS = [
  { name: "Town Common", center: [-210, 125], size: [340, 190] },
  { name: "Veterans Park", center: [620, 405], size: [360, 200] },
  { name: "Millpond Playground", center: [235, -395], size: [340, 190] },
  { name: "Orchard Fields", center: [-630, 640], size: [330, 210] },
  { name: "Riverside Green", center: [1050, -105], size: [300, 200] },
];

// prettier-ignore
export const RIVER = [[900, 1500], [1300, 1000], [1420, 400], [1380, -200], [1440, -700], [1100, -1150], [400, -1400]];

/** A position and its address, `fraction` of the way along `street`. */
export function getStreetLocation({ name, from, to }, fraction) {
  const point = from.map(
    (start, axis) => start + (to[axis] - start) * fraction,
  );
  return {
    ...toPosition(point),
    address: `${Math.round(fraction * 240) + 1} ${name}`,
  };
}
