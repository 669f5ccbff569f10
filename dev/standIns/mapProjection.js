/** Web Mercator for a camera `{ x, y, zoom }`, where x and y run from 0 to 1 across the world. */
import clamp from "lodash/clamp";

const TILE_SIZE = 256;
const MIN_ZOOM = 1;
const MAX_ZOOM = 20;

function toWorldPoint({ lat, lng }) {
  return {
    x: (lng + 180) / 360,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

function getWorldPixels({ zoom }) {
  return TILE_SIZE * 2 ** zoom;
}

export function toScreenPoint(position, camera, size) {
  const { x, y } = toWorldPoint(position);
  return {
    x: (x - camera.x) * getWorldPixels(camera) + size.width / 2,
    y: (y - camera.y) * getWorldPixels(camera) + size.height / 2,
  };
}

export function toMapPosition(screenPoint, camera, size) {
  const x = clamp(
    camera.x + (screenPoint.x - size.width / 2) / getWorldPixels(camera),
    0,
    1,
  );
  const y = clamp(
    camera.y + (screenPoint.y - size.height / 2) / getWorldPixels(camera),
    0,
    1,
  );
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: x * 360 - 180,
  };
}

export function fitCamera({ west, south, east, north }, size) {
  const topLeft = toWorldPoint({ lat: north, lng: west });
  const bottomRight = toWorldPoint({ lat: south, lng: east });
  const worldPixels = Math.min(
    size.width / (bottomRight.x - topLeft.x),
    size.height / (bottomRight.y - topLeft.y),
  );
  const camera = {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    zoom: 0,
  };
  return zoomCamera(camera, Math.log2(worldPixels / TILE_SIZE));
}

export function zoomCamera(camera, zoomDelta) {
  return {
    ...camera,
    zoom: clamp(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM),
  };
}

export function panCamera(camera, deltaX, deltaY) {
  return {
    ...camera,
    x: camera.x - deltaX / getWorldPixels(camera),
    y: camera.y - deltaY / getWorldPixels(camera),
  };
}

export function getVisibleBounds(camera, size) {
  const topLeft = toMapPosition({ x: 0, y: 0 }, camera, size);
  const bottomRight = toMapPosition(
    { x: size.width, y: size.height },
    camera,
    size,
  );
  return {
    west: topLeft.lng,
    south: bottomRight.lat,
    east: bottomRight.lng,
    north: topLeft.lat,
  };
}
