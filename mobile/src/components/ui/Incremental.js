import { Children, startTransition, useEffect, useState } from "react";

/**
 * Mounts the first `initialCount` of `children` at once, and `batchSize` more in each following
 * background render. The top of a long page is then painted before the rest is rendered.
 */
export default function Incremental({
  batchSize = 6,
  initialCount = batchSize,
  children,
}) {
  const [mountedCount, setMountedCount] = useState(initialCount);
  const elements = Children.toArray(children);
  // The last batch removes the limit, so that a child inserted later does not unmount the last one.
  const isLastBatch = mountedCount + batchSize >= elements.length;
  const nextCount = isLastBatch ? Infinity : mountedCount + batchSize;

  useEffect(() => {
    startTransition(() => setMountedCount(nextCount));
  }, [nextCount]);

  return elements.slice(0, mountedCount);
}
