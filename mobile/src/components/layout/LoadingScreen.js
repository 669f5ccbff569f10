import QueryStatus from "../ui/QueryStatus";
import ScrollScreen from "./ScrollScreen";

/** A whole screen for a `query` that has no data yet. */
export default function LoadingScreen({ query, ...screenProps }) {
  return (
    <ScrollScreen {...screenProps}>
      <QueryStatus query={query} />
    </ScrollScreen>
  );
}
