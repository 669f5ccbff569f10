/** What a claim still lacks. Each item has a `kind`, and the `id` and `name` of the record to correct. */
import uniqBy from "lodash/uniqBy.js";

function listLaborGaps({ record: { member }, hourlyRate }) {
  const subject = { id: member.id, name: member.name };
  return [
    hourlyRate === 0 && { kind: "memberRate", ...subject },
    !member.jobTitle && { kind: "jobTitle", ...subject },
  ];
}

function listEquipmentGaps({ record: use }, usesClaimRates) {
  const { equipment, id, workOrderId, workOrderNumber, start, end } = use;
  const subject = { id: equipment.id, name: equipment.name };
  const lacksClaimRate = equipment.claimRate === null;
  const hasRate = !lacksClaimRate || use.hourlyRate > 0;
  return [
    !hasRate && { kind: "equipmentRate", ...subject },
    hasRate &&
      lacksClaimRate &&
      usesClaimRates && { kind: "claimRate", ...subject },
    !equipment.costCode && { kind: "costCode", ...subject },
    !use.operator && {
      kind: "operator",
      id,
      name: equipment.name,
      workOrderId,
      workOrderNumber,
      start,
      end,
    },
  ];
}

/** Takes the result of buildClaimLines. A claim rate is missing only if another machine has one. */
export function listMissingDetails({ labor, equipment }) {
  const usesClaimRates = equipment.some(
    ({ record }) => record.equipment.claimRate !== null,
  );
  const items = [
    ...labor.flatMap(listLaborGaps),
    ...equipment.flatMap((line) => listEquipmentGaps(line, usesClaimRates)),
  ];
  return uniqBy(items.filter(Boolean), ({ kind, id }) => `${kind} ${id}`);
}
