/** xmlbuilder2 is not used, because it leaves text such as "&nbsp;" unescaped, which is malformed XML. */
import escape from "lodash/escape.js";
import isPlainObject from "lodash/isPlainObject.js";

// The complement of the Char production in XML 1.0, section 2.2.
const FORBIDDEN_CHARACTERS =
  /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const ITEM_NAME_BY_LIST_NAME = {
  attributes: "attribute",
  endpoints: "endpoint",
  errors: "error",
  formats: "format",
  service_request_updates: "request_update",
  service_requests: "request",
  services: "service",
};

function serializeContent(name, value) {
  if (Array.isArray(value)) {
    return value
      .map((item) => serializeElement(ITEM_NAME_BY_LIST_NAME[name], item))
      .join("");
  }
  if (isPlainObject(value)) {
    return Object.entries(value)
      .map(([childName, child]) => serializeElement(childName, child))
      .join("");
  }
  return escape(String(value ?? "").replace(FORBIDDEN_CHARACTERS, ""));
}

function serializeElement(name, value) {
  return `<${name}>${serializeContent(name, value)}</${name}>`;
}

/** The XML form of an Open311 JSON `body`, under the element `rootName`. */
export function serializeXml(rootName, body) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${serializeElement(rootName, body)}`;
}
