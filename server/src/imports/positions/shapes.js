/** Checks GeoJSON geometries, and puts them in the form that is stored. */
import groupBy from "lodash/groupBy.js";
import isEqual from "lodash/isEqual.js";
import orderBy from "lodash/orderBy.js";

const DIMENSIONS = { Point: 0, LineString: 1, Polygon: 2 };

function getPartType({ type }) {
  return type.replace(/^Multi/, "");
}

function listParts(geometry) {
  return geometry.type === getPartType(geometry)
    ? [geometry.coordinates]
    : geometry.coordinates;
}

/** The geometries in a collection at any depth, or else `geometry` itself. */
export function listMembers(geometry) {
  return geometry.type === "GeometryCollection"
    ? geometry.geometries.flatMap(listMembers)
    : [geometry];
}

function closeRing(vertices) {
  return isEqual(vertices[0], vertices.at(-1))
    ? vertices
    : [...vertices, vertices[0]];
}

function mapNonEmpty(values, convert) {
  if (values.length === 0)
    throw new RangeError("coordinates must not be empty");
  return values.map((value) => convert(value));
}

function mapVertices(geometry, convertVertex) {
  const partType = getPartType(geometry);
  if (!Object.hasOwn(DIMENSIONS, partType))
    throw new TypeError(`Unsupported geometry type: ${geometry.type}`);

  const convertLine = (vertices) => mapNonEmpty(vertices, convertVertex);
  const convertPart = {
    Point: convertVertex,
    LineString: convertLine,
    Polygon: (rings) => mapNonEmpty(rings, convertLine).map(closeRing),
  }[partType];
  const parts = mapNonEmpty(listParts(geometry), convertPart);
  return {
    type: geometry.type,
    coordinates: geometry.type === partType ? parts[0] : parts,
  };
}

function mergeMembers(members) {
  if (members.length === 1) return members[0];
  return {
    type: `Multi${getPartType(members[0])}`,
    coordinates: members.flatMap(listParts),
  };
}

/**
 * Applies `convertVertex` to each vertex, and closes open rings. A collection's members of one type
 * are merged; one of several types stays a collection, with its areas first and its points last.
 */
export function normalizeShape(geometry, convertVertex) {
  const members = mapNonEmpty(listMembers(geometry), (member) =>
    mapVertices(member, convertVertex),
  );
  if (members.length === 1) return members[0];

  const geometries = orderBy(
    Object.values(groupBy(members, getPartType)).map(mergeMembers),
    (member) => DIMENSIONS[getPartType(member)],
    "desc",
  );
  return geometries.length === 1
    ? geometries[0]
    : { type: "GeometryCollection", geometries };
}
