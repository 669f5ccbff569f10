import takeRightWhile from "lodash/takeRightWhile";

import { useFormat } from "../../hooks/useFormat";
import Banner from "../ui/Banner";

// A Pause of an order that was already on hold changed nothing, but its reason counts too.
function listStandingPauses(statusChanges) {
  const changes = statusChanges.filter(
    ({ to, superseded, unchanged }) =>
      to === "on_hold" || !(superseded || unchanged),
  );
  return takeRightWhile(changes, ({ to }) => to === "on_hold");
}

/** Why the order is on hold, who said so and when. */
export default function HoldReasons({ workOrder }) {
  const { formatRecentTime } = useFormat();
  if (workOrder.status !== "on_hold") return null;
  return listStandingPauses(workOrder.statusChanges)
    .filter(({ note }) => note)
    .map(({ id, note, byName, at }) => (
      <Banner
        key={id}
        tone="violet"
        icon="pause"
        message={`On hold: ${note}\n${byName}, ${formatRecentTime(at)}`}
      />
    ));
}
