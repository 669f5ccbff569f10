/** Renders the app's icons, splash and logo into mobile/. Run it after changing the mark. */
import { fileURLToPath } from "node:url";

import sharp from "sharp";

const NAVY = "#0B2253";
const ROYAL_NAVY = "#173B8C";
const LAMP_YELLOW = "#FBBF24";

/** A keep with a lit window and a gate, on a 100-unit square. */
function drawMark(color, scale) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path fill="${color}" stroke="${color}" stroke-width="3" stroke-linejoin="round"
      d="M26 18h9v9h10.5v-9h9v9H65v-9h9v19l-6 6 3 39H59V70a9 9 0 0 0-18 0v12H29l3-39-6-6z"/>
    <circle cx="50" cy="45" r="6.5" fill="${LAMP_YELLOW}"/>
  </g>`;
}

const NAVY_BACKGROUND = `<linearGradient id="navy" x2="1" y2="1">
  <stop stop-color="${NAVY}"/><stop offset="1" stop-color="${ROYAL_NAVY}"/>
</linearGradient><rect width="100" height="100" fill="url(#navy)"/>`;

const ICON = NAVY_BACKGROUND + drawMark("white", 0.9);

const IMAGES = [
  { name: "assets/icon", size: 1024, content: ICON },
  { name: "public/icon-192", size: 192, content: ICON },
  { name: "public/icon-512", size: 512, content: ICON },
  {
    name: "assets/adaptive-icon",
    size: 1024,
    content: drawMark("white", 0.62),
  },
  { name: "assets/splash", size: 640, content: drawMark("white", 1) },
  {
    name: "assets/logo",
    size: 204,
    content: `<circle cx="50" cy="50" r="50" fill="white"/>${drawMark(ROYAL_NAVY, 0.84)}`,
  },
];

for (const { name, size, content } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${content}</svg>`;
  await sharp(Buffer.from(svg)).toFile(
    fileURLToPath(new URL(`../mobile/${name}.png`, import.meta.url)),
  );
}
