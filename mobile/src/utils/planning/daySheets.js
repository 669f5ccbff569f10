/** A day sheet's owner is a crew or a person, as `{ id, name, label, activeMemberIds, isCrew }`. */
import chunk from "lodash/chunk";
import sortBy from "lodash/sortBy";

import { listOrderCrews } from "./crews";

const FETCH_CONCURRENCY = 4;

export const DAY_SHEET_SCOPES = {
  dueBy: {
    label: "Due by this day, or undated",
    getQuery: (date) => ({ dueTo: date }),
  },
  dueOn: {
    label: "Due on this day",
    getQuery: (date) => ({ dueFrom: date, dueTo: date }),
  },
  all: { label: "All unfinished", getQuery: () => ({}) },
};

/** Crews, then active staff. `isDefault` marks the crews, and the people who are in none. */
export function listSheetOwners(crews, members) {
  const crewOwners = crews
    .filter(({ activeMemberIds }) => activeMemberIds.length > 0)
    .map((crew) => ({ ...crew, isCrew: true, isDefault: true }));
  const crewMemberIds = new Set(
    crewOwners.flatMap((crew) => crew.activeMemberIds),
  );
  const memberOwners = sortBy(members, ({ role }) => role !== "field")
    .filter(({ active }) => active)
    .map((member) => ({
      id: member.id,
      name: member.name,
      label: member.label,
      activeMemberIds: [member.id],
      isDefault: !crewMemberIds.has(member.id),
    }));
  return [...crewOwners, ...memberOwners];
}

/**
 * Resolves to `{ name, items, omittedCount }` for each of `ownerIds`. If that is empty, it is for
 * each default owner who has work.
 */
export async function fetchDaySheets(api, owners, { date, scope, ownerIds }) {
  const crews = owners.filter(({ isCrew }) => isCrew);

  async function fetchSheet(owner) {
    const { items, omittedCount } = await api.getDaySheet({
      memberIds: owner.activeMemberIds.join(),
      ...DAY_SHEET_SCOPES[scope].getQuery(date),
    });
    // Unlike `owner.label`, this assignee's label holds no contact.
    const assignee = items[0]?.assignees.find(({ id }) => id === owner.id);
    return {
      name: assignee?.label ?? owner.name,
      omittedCount,
      items: items.filter(
        (workOrder) =>
          !owner.isCrew || listOrderCrews(workOrder, crews).includes(owner),
      ),
    };
  }

  const isEveryone = ownerIds.length === 0;
  const chosenOwners = owners.filter(({ id, isDefault }) =>
    isEveryone ? isDefault : ownerIds.includes(id),
  );
  const sheets = [];
  for (const batch of chunk(chosenOwners, FETCH_CONCURRENCY))
    sheets.push(...(await Promise.all(batch.map(fetchSheet))));
  return sheets.filter(({ items }) => !isEveryone || items.length > 0);
}
