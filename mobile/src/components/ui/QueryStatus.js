import Button from "./Button";
import EmptyCard from "./EmptyCard";
import Spinner from "./Spinner";

function getErrorAppearance(error) {
  if (error.isNetworkError)
    return {
      icon: "cloud-offline-outline",
      tone: "amber",
      title: "No connection",
    };
  if (error.isRejection)
    return {
      icon: "lock-closed-outline",
      tone: "grey",
      title: "Not available",
    };
  return {
    icon: "alert-circle-outline",
    tone: "red",
    title: "This could not be loaded",
  };
}

/** What to show in place of a query that has no data: its loading, offline or error state. */
export default function QueryStatus({ query }) {
  if (!query.error) return <Spinner />;
  return (
    <EmptyCard
      {...getErrorAppearance(query.error)}
      message={query.error.message}
    >
      <Button label="Try again" icon="refresh" onPress={query.refetch} />
    </EmptyCard>
  );
}
