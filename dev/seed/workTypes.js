import { createCrewSchema } from "@townkeep/domain/schemas/crews.js";
import { createWorkTypeSchema } from "@townkeep/domain/schemas/workTypes.js";
import { createCrew } from "@townkeep/server/src/operations/planning/crews.js";
import { createWorkType } from "@townkeep/server/src/operations/planning/workTypes.js";
import keyBy from "lodash/keyBy.js";

// prettier-ignore
const WORK_TYPES = [
  { name: "Pothole patching", category: "road", unit: "each", targetDays: 3, accountCode: "01-422-5240", checklist: ["Set out cones", "Square the edges", "Fill and compact"] },
  { name: "Catch basin cleaning", category: "road", unit: "each", targetDays: 7, accountCode: "01-422-5290" },
  { name: "Sidewalk repair", category: "road", unit: "sq ft", targetDays: 30, accountCode: "01-422-5245" },
  { name: "Sign repair", category: "road", unit: "each", targetDays: 5, accountCode: "01-422-5250" },
  { name: "Street sweeping", category: "road", unit: "curb-mile", accountCode: "01-422-5295" },
  { name: "Streetlight repair", category: "lighting", unit: "each", targetDays: 7, accountCode: "01-424-5240" },
  { name: "Bench and playground repair", category: "common_space", targetDays: 14, accountCode: "01-650-5240" },
  { name: "Tree work", category: "common_space", unit: "each", targetDays: 10, accountCode: "01-294-5290" },
  { name: "Mowing", category: "common_space", unit: "acre", accountCode: "01-650-5290" },
  { name: "Graffiti removal", category: "other", unit: "sq ft", targetDays: 5, accountCode: "01-650-5295" },
  { name: "Plowing and salting", category: "road", accountCode: "01-423-5290" },
  { name: "Shoulders and ditches", category: "road", accountCode: "01-422-5260" },
  { name: "LED conversion", category: "lighting", accountCode: "01-424-5800" },
  { name: "Street tree pruning", category: "common_space", accountCode: "01-294-5240" },
  { name: "Hydrant inspection", category: "other", accountCode: "01-450-5290" },
];

// `memberIndexes` are indexes into the town's field staff.
// prettier-ignore
const CREWS = [
  { name: "Road crew", memberIndexes: [0, 1], identifiers: ["T-04", "C-01"] },
  { name: "Signs and drains", memberIndexes: [2, 6], identifiers: ["T-12"] },
  { name: "Lighting crew", memberIndexes: [3, 7], identifiers: ["T-09"] },
  { name: "Parks crew", memberIndexes: [4, 5], identifiers: ["W-01"] },
];

/** Returns `{ workTypesByName, crewsByName }`. */
export function seedWorkTypesAndCrews({
  context,
  supervisor,
  crew: fieldStaff,
  equipment,
}) {
  const workTypes = WORK_TYPES.map(
    (input) =>
      createWorkType(context, supervisor, createWorkTypeSchema.parse(input))
        .record,
  );
  const crews = CREWS.map(({ name, memberIndexes, identifiers }) => {
    const input = createCrewSchema.parse({
      name,
      memberIds: memberIndexes.map((index) => fieldStaff[index].id),
      equipmentIds: equipment
        .filter(({ identifier }) => identifiers.includes(identifier))
        .map(({ id }) => id),
    });
    return createCrew(context, supervisor, input).record;
  });
  return {
    workTypesByName: keyBy(workTypes, "name"),
    crewsByName: keyBy(crews, "name"),
  };
}
