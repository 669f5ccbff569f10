import escape from "lodash/escape";

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  return value === false ? "" : escape(value);
}

/**
 * A template tag that escapes every value except the result of another `markup` template. Arrays
 * are joined, and null, undefined and false are omitted. Attribute values must be quoted.
 * Prettier would reflow a tag named `html`, and the added line breaks would print.
 */
export function markup(strings, ...values) {
  return new Markup(
    String.raw({ raw: strings }, ...values.map(serializeValue)),
  );
}

/** `stylesheet` is not escaped: pass users' text in it through `quoteCssString`. */
export function renderStyleElement(stylesheet) {
  return new Markup(`<style>${stylesheet}</style>`);
}

export function quoteCssString(text) {
  const escapeCharacter = (character) =>
    `\\${character.codePointAt(0).toString(16)} `;
  return `"${text.replace(/[^\w ]/gu, escapeCharacter)}"`;
}
