import { useApiQuery } from "../../hooks/useApiQuery";
import Banner from "../ui/Banner";
import QueryStatus from "../ui/QueryStatus";

/** Checks a mailed `code` with `api[methodName]`, and passes the answer to the `children` function. */
export default function CodeLoader({
  methodName,
  code,
  expiredMessage,
  expiredAction,
  children,
}) {
  // Checked once each time it is shown: a refetch after the code is used would call it expired.
  const query = useApiQuery(methodName, code, {
    staleTime: "static",
    gcTime: 0,
    refetchInterval: false,
    subscribed: true,
  });
  if (query.error?.isRejection)
    return (
      <Banner tone="amber" message={expiredMessage} action={expiredAction} />
    );
  return query.data ? children(query.data) : <QueryStatus query={query} />;
}
