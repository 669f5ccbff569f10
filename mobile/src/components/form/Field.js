import { useContext, useEffect, useRef } from "react";

import { InvalidViewsContext } from "../layout/useScrollToFirstError";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

/** A label above any control, with its error or hint below. */
export default function Field({ label, hint, error, style, children }) {
  const invalidViews = useContext(InvalidViewsContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (!error || !invalidViews) return undefined;
    const view = viewRef.current;
    invalidViews.add(view);
    return () => invalidViews.delete(view);
  }, [error, invalidViews]);

  return (
    <Stack ref={viewRef} gap="xs" style={style}>
      {label ? <Typography variant="strong">{label}</Typography> : null}
      {children}
      {error ? (
        <Typography role="alert" variant="label" tone="red">
          {error}
        </Typography>
      ) : null}
      {hint && !error ? (
        <Typography variant="caption">{hint}</Typography>
      ) : null}
    </Stack>
  );
}
