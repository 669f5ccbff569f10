import { useEffect, useEffectEvent, useState } from "react";
import { MAX_SHORT_TEXT_LENGTH } from "@townkeep/domain/limits.js";

import { TYPING_DELAY_MS } from "../../hooks/useDebouncedValue";
import IconButton from "./IconButton";
import Input from "./Input";

/** Holds the typed text itself and calls `onSearch` after a pause, so typing redraws no list. */
export default function SearchField({
  label,
  placeholder = label,
  value = "",
  onSearch,
  style,
}) {
  const [text, setText] = useState(value);
  const [searchedText, setSearchedText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  // `value` changed from outside, for example by "Clear filters" or the Back button.
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== searchedText) setText(value);
  }

  const emitSearch = useEffectEvent(() => {
    setSearchedText(text.trim());
    if (text.trim() !== value) onSearch(text.trim());
  });

  useEffect(() => {
    const timeout = setTimeout(emitSearch, TYPING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  return (
    <Input
      icon="search"
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      maxLength={MAX_SHORT_TEXT_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      frameStyle={style}
      trailing={
        text ? (
          <IconButton
            icon="close-circle"
            label="Clear search"
            onPress={() => setText("")}
          />
        ) : null
      }
    />
  );
}
