import { replaceDistricts } from "@townkeep/server/src/operations/reports/districts.js";

import { TEST_POSITION } from "./factories.js";

const HALF_SIDE_DEGREES = 0.01;

export const EAST_POSITION = {
  lat: TEST_POSITION.lat,
  lng: TEST_POSITION.lng + 2 * HALF_SIDE_DEGREES,
};

/** A square area around `position`, for replaceDistricts. */
export function buildArea(name, { lat, lng }, halfSide = HALF_SIDE_DEGREES) {
  const [west, east] = [lng - halfSide, lng + halfSide];
  const [south, north] = [lat - halfSide, lat + halfSide];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { name, geometry: { type: "Polygon", coordinates: [ring] } };
}

/** Replaces the districts of the organization of `client`, and resolves to them in the order of their names. */
export async function setDistricts(context, client, areas) {
  const actor = { ...client.member, orgId: client.organization.id };
  const { items } = await context.runTransaction(() =>
    replaceDistricts(context, actor, areas),
  );
  return items;
}

/** "Ward 1" holds TEST_POSITION, and "Ward 2" holds EAST_POSITION. */
export function createWards(context, client) {
  return setDistricts(context, client, [
    buildArea("Ward 1", TEST_POSITION),
    buildArea("Ward 2", EAST_POSITION),
  ]);
}
