/**
 * The queries that the actions poll. They share one traversal, which skips hidden subtrees.
 * Each Testing Library query also traverses the closed drawer and every covered screen.
 */
import { StyleSheet } from "react-native";
import { getDefaultNormalizer } from "@testing-library/react-native";

const normalizeText = getDefaultNormalizer();

function isHidden({ props }) {
  return (
    props["aria-hidden"] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === "no-hide-descendants" ||
    StyleSheet.flatten(props.style)?.display === "none"
  );
}

/** The native views under `root` that a screen reader can reach, in tree order. */
export function listVisibleElements(root) {
  const elements = [];
  function visitNode(node) {
    if (typeof node === "string") return;
    if (typeof node.type === "string") {
      if (isHidden(node)) return;
      elements.push(node);
    }
    node.children.forEach(visitNode);
  }
  visitNode(root);
  return elements;
}

function getTextContent(node) {
  return typeof node === "string"
    ? node
    : node.children.map(getTextContent).join("");
}

function matchesText(text, pattern) {
  return typeof pattern === "string"
    ? normalizeText(text) === normalizeText(pattern)
    : pattern.test(normalizeText(text));
}

/** `pattern` is the whole text, or a regular expression. */
export function filterByText(elements, pattern) {
  return elements.filter(
    (element) =>
      element.type === "Text" && matchesText(getTextContent(element), pattern),
  );
}

export function filterByLabel(elements, pattern) {
  return elements.filter(({ props }) => {
    const label = props["aria-label"] ?? props.accessibilityLabel;
    return label && matchesText(label, pattern);
  });
}
