import { useDeferredValue } from "react";

import { useIsWide } from "../../hooks/useIsWide";
import Incremental from "../ui/Incremental";

/**
 * The end of a page, which a phone mounts after the rest. Only another BelowFold may follow it.
 * It is updated in background renders, with the restriction that Deferred states.
 */
export default function BelowFold({ children }) {
  const isWide = useIsWide();
  const deferredChildren = useDeferredValue(children);
  return (
    <Incremental initialCount={isWide ? Infinity : 0}>
      {deferredChildren}
    </Incremental>
  );
}
