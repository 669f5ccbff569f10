import Inter_500Medium from "@fontsource/inter/files/inter-latin-500-normal.woff2";
import Inter_600SemiBold from "@fontsource/inter/files/inter-latin-600-normal.woff2";
import Inter_700Bold from "@fontsource/inter/files/inter-latin-700-normal.woff2";
import Inter_800ExtraBold from "@fontsource/inter/files/inter-latin-800-normal.woff2";

import { TEXT_FONTS } from "../shared/textFonts";

const LATIN_FONTS = {
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};
// Latin-1, general punctuation, the euro sign and the minus sign.
const LATIN_RANGE = "U+0-FF, U+2000-206F, U+20AC, U+2212";

function addFontFace(family, url, descriptors) {
  const fontFace = new FontFace(family, `url("${url}")`, descriptors);
  document.fonts.add(fontFace);
  return fontFace;
}

function loadFamily(family) {
  addFontFace(family, TEXT_FONTS[family], { display: "swap" });
  // Of the faces whose range has a character, a browser uses the last that was added.
  return addFontFace(family, LATIN_FONTS[family], {
    unicodeRange: LATIN_RANGE,
  }).load();
}

/**
 * Loads the Latin subset of each font. The browser loads the complete font, which is 14 times as
 * large, when a text has another character.
 */
export function loadTextFonts() {
  return Promise.all(Object.keys(TEXT_FONTS).map(loadFamily));
}
