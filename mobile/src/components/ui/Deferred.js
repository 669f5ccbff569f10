import { useDeferredValue } from "react";

/**
 * Mounts and updates `children` in a background render, so that they never delay the answer to a
 * tap. Their props can lag by one render, so they must not hold a controlled text input.
 */
export default function Deferred({ children }) {
  return useDeferredValue(children, null);
}
