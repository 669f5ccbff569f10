import { createContext, useEffect, useRef, useState } from "react";
import { useFormState } from "react-hook-form";

/** The Set to which a Field adds its view while it shows an error. Null outside a FormScreen. */
export const InvalidViewsContext = createContext(null);

function measureTop(view, container) {
  return new Promise((resolve) =>
    view.measureLayout(container, (left, top) => resolve(top)),
  );
}

/** After each submit, scrolls to the topmost of `invalidViews`. The refs are for ScrollScreen. */
export function useScrollToFirstError(control) {
  const { submitCount } = useFormState({ control });
  const [invalidViews] = useState(() => new Set());
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    if (invalidViews.size === 0) return;
    const measurements = [...invalidViews].map((view) =>
      measureTop(view, contentRef.current),
    );
    Promise.all(measurements).then((tops) =>
      scrollViewRef.current?.scrollTo({ y: Math.min(...tops) }),
    );
  }, [submitCount, invalidViews]);

  return { invalidViews, scrollViewRef, contentRef };
}
