import difference from "lodash/difference";
import intersection from "lodash/intersection";
import maxBy from "lodash/maxBy";

const isSubset = (ids, otherIds) => difference(ids, otherIds).length === 0;

/**
 * An order stores people, not crews. Its crews are those wholly among its assignees, but for one
 * inside a larger such crew; failing that, the one that shares the most people with it.
 */
export function listOrderCrews({ assigneeIds }, crews) {
  const countShared = (crew) =>
    intersection(crew.activeMemberIds, assigneeIds).length;
  const involvedCrews = crews.filter((crew) => countShared(crew) > 0);
  const wholeCrews = involvedCrews.filter((crew) =>
    isSubset(crew.activeMemberIds, assigneeIds),
  );
  if (wholeCrews.length === 0)
    return involvedCrews.length > 0 ? [maxBy(involvedCrews, countShared)] : [];
  return wholeCrews.filter(
    (crew) =>
      !wholeCrews.some(
        (other) =>
          countShared(other) > countShared(crew) &&
          isSubset(crew.activeMemberIds, other.activeMemberIds),
      ),
  );
}
