import { useEffect, useState } from "react";

export const TYPING_DELAY_MS = 200;

export function useDebouncedValue(value, delayMs = TYPING_DELAY_MS) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);
  return debouncedValue;
}
