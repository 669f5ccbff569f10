import { StyleSheet, Text } from "react-native";
import { diffWordsWithSpace } from "diff/lib/diff/word.js";

import { tones } from "../../constants/colors";

const CONTEXT_LENGTH = 40;
// Past this many differing words the text counts as rewritten, which also bounds the diff's time.
const MAX_EDIT_LENGTH = 200;

function shortenContext(text, isFirst, isLast) {
  if (text.length <= 2 * CONTEXT_LENGTH) return text;
  const start = text.slice(0, CONTEXT_LENGTH).replace(/\S+$/, "");
  const end = text.slice(-CONTEXT_LENGTH).replace(/^\S+/, "");
  return `${isFirst ? "" : start}…${isLast ? "" : end}`;
}

/** Every removed and added word, with a little of the text around them. Must be inside a Typography. */
export default function TextChange({ before, after }) {
  const parts = diffWordsWithSpace(before, after, {
    maxEditLength: MAX_EDIT_LENGTH,
  }) ?? [
    { value: before, removed: true },
    { value: after, added: true },
  ];
  return parts.map(({ value, added, removed }, index) =>
    added || removed ? (
      <Text key={index} style={added ? styles.added : styles.removed}>
        {value.replace(/^\s*/, added ? "$&+" : "$&−")}
      </Text>
    ) : (
      shortenContext(value, index === 0, index === parts.length - 1)
    ),
  );
}

const styles = StyleSheet.create({
  added: { color: tones.green.ink, backgroundColor: tones.green.fill },
  removed: {
    color: tones.red.ink,
    backgroundColor: tones.red.fill,
    textDecorationLine: "line-through",
  },
});
