import { lazy, Suspense } from "react";

import Spinner from "../ui/Spinner";
import Typography from "../ui/Typography";

// The only import of the chart libraries, which keeps them in a script of their own.
const ReportBars = lazy(() => import("./ReportBars"));

/** One `field` of a report's `rows`, so that the axis has a single unit. */
export default function ReportChart({ emptyMessage, ...chartProps }) {
  const { rows, field } = chartProps;
  if (rows.every((row) => !row[field]))
    return <Typography variant="secondary">{emptyMessage}</Typography>;
  return (
    <Suspense fallback={<Spinner />}>
      <ReportBars {...chartProps} />
    </Suspense>
  );
}
