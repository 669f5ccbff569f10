/** Sample photos, painted pixel by pixel from a few shapes on a unit square. */
import sharp from "sharp";

const WIDTH = 640;
const HEIGHT = 480;

const createBox = (left, top, right, bottom, color) => ({
  color,
  containsPoint: (x, y) => x >= left && x <= right && y >= top && y <= bottom,
});

function createBlob(
  centerX,
  centerY,
  radiusX,
  radiusY,
  color,
  roughness = 0.08,
) {
  function containsPoint(x, y) {
    const offsetX = (x - centerX) / radiusX;
    const offsetY = (y - centerY) / radiusY;
    const angle = Math.atan2(offsetY, offsetX);
    return (
      Math.hypot(offsetX, offsetY) <
      1 +
        roughness *
          (Math.sin(5 * angle + centerX * 40) + Math.sin(9 * angle) / 2)
    );
  }
  return { color, containsPoint };
}

// Topmost shape first. `x` shifts the subject, so that no two photos are alike.
const SCENES = {
  road: (x) => [
    createBlob(x + 0.02, 0.6, 0.15, 0.09, [74, 86, 98]),
    createBlob(x, 0.58, 0.24, 0.17, [38, 36, 35]),
    createBlob(x, 0.58, 0.28, 0.21, [76, 73, 70]),
    createBox(0, 0.14, 1, 0.17, [222, 184, 68]),
    createBox(0, 0, 1, 1, [108, 110, 114]),
  ],
  lighting: (x) => [
    createBlob(x + 0.17, 0.2, 0.07, 0.03, [190, 194, 200], 0),
    createBox(x, 0.16, x + 0.2, 0.18, [40, 44, 54]),
    createBox(x - 0.012, 0.16, x + 0.012, 0.92, [40, 44, 54]),
    createBox(0, 0.85, 1, 1, [52, 56, 66]),
    createBlob(0.12, 0.72, 0.2, 0.26, [34, 58, 56]),
    createBlob(0.9, 0.76, 0.18, 0.2, [34, 58, 56]),
    createBox(0, 0, 1, 1, [92, 116, 168]),
  ],
  common_space: (x) => [
    ...[0.5, 0.57, 0.66].map((top) =>
      createBox(x - 0.2, top, x + 0.2, top + 0.045, [150, 98, 54]),
    ),
    ...[-0.17, 0.15].map((offset) =>
      createBox(x + offset, 0.5, x + offset + 0.02, 0.82, [44, 44, 48]),
    ),
    createBlob(0.16, 0.28, 0.2, 0.22, [58, 116, 64]),
    createBox(0.145, 0.4, 0.175, 0.62, [92, 66, 44]),
    createBox(0, 0.55, 1, 1, [108, 164, 86]),
    createBox(0, 0, 1, 1, [184, 216, 240]),
  ],
};

/** A JPEG for a work order `category`. `random` returns numbers from 0 to 1. */
export function drawSamplePhoto(category, random) {
  const shapes = (SCENES[category] ?? SCENES.road)(0.4 + random() * 0.2);
  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT * 3);
  for (let index = 0; index < WIDTH * HEIGHT; index += 1) {
    const x = (index % WIDTH) / WIDTH;
    const y = index / WIDTH / HEIGHT;
    const grain = (random() - 0.5) * 22;
    const { color } = shapes.find((shape) => shape.containsPoint(x, y));
    pixels.set(
      color.map((channel) => channel + grain),
      index * 3,
    );
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .jpeg()
    .toBuffer();
}
