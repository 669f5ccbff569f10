/** One file holds all of a town's districts, so it replaces the stored ones. */
import { createRequiredTextSchema } from "@townkeep/domain/schemas/fields.js";
import differenceBy from "lodash/differenceBy.js";
import isEmpty from "lodash/isEmpty.js";
import { z } from "zod/v3";

import {
  getNameKey,
  mergeAreas,
  replaceDistricts,
} from "../../operations/reports/districts.js";
import { listDistrictAreas } from "../../queries/reports/districts.js";
import { groupIntoMap } from "../../utils/groupIntoMap.js";
import { quoteCell } from "../errors.js";
import { findChanges } from "../plans/compareValues.js";
import { listMembers } from "../positions/shapes.js";
import { addRowWarning } from "../warnings.js";
import { NAME, POSITION_PATTERNS } from "./sharedPatterns.js";

function findArea({ shape }) {
  return (
    shape && listMembers(shape).find(({ type }) => type.endsWith("Polygon"))
  );
}

function findProblem({ problem, values }) {
  if (problem) return problem;
  if (!values.name) return "Name: Enter a name.";
  if (!findArea(values))
    return "A district needs an area as its boundary, not a point or a line.";
  return undefined;
}

/** The one plan for `rows` of the same name. */
function planDistrict(rows, storedArea) {
  const [row] = rows;
  const { name, boundary } = mergeAreas(
    rows.map(({ values }) => ({
      name: values.name,
      geometry: findArea(values),
    })),
  );
  if (rows.length > 1)
    addRowWarning(
      row,
      "later rows have the same name, and become parts of this district.",
    );

  const input = { name, shape: boundary };
  if (!storedArea) return { row, outcome: "created", input };
  const stored = { name: storedArea.name, shape: storedArea.geometry };
  const changes = findChanges(input, stored);
  return {
    row,
    outcome: isEmpty(changes) ? "unchanged" : "updated",
    input,
    stored,
    changes,
  };
}

function planReplacement({ db }, { orgId }, rows, { warnings }) {
  const storedAreas = listDistrictAreas(db, orgId);
  const storedByName = new Map(
    storedAreas.map((area) => [getNameKey(area), area]),
  );
  const rowsByName = groupIntoMap(
    rows.filter((row) => !findProblem(row)),
    ({ values }) => getNameKey(values),
  );
  // A file without any district replaces nothing.
  const removedAreas = storedAreas.filter(
    (area) => rowsByName.size > 0 && !rowsByName.has(getNameKey(area)),
  );
  if (removedAreas.length > 0)
    warnings.add(
      `Districts that are not in this file are removed: ${removedAreas.map(({ name }) => quoteCell(name)).join(", ")}.`,
    );

  return {
    removed: removedAreas.length,
    plans: [
      ...[...rowsByName].map(([nameKey, namedRows]) =>
        planDistrict(namedRows, storedByName.get(nameKey)),
      ),
      ...rows
        .filter(findProblem)
        .map((row) => ({ row, outcome: "skipped", problem: findProblem(row) })),
    ],
  };
}

function writeReplacement(context, actor, plans) {
  const formerAreas = listDistrictAreas(context.db, actor.orgId);
  replaceDistricts(
    context,
    actor,
    plans.flatMap(({ input }) =>
      input ? { name: input.name, geometry: input.shape } : [],
    ),
  );
  return { formerAreas };
}

function undoReplacement(context, actor, { formerAreas }) {
  const areas = listDistrictAreas(context.db, actor.orgId);
  replaceDistricts(context, actor, formerAreas);
  return {
    removed: differenceBy(areas, formerAreas, "id").length,
    restored: differenceBy(formerAreas, areas, JSON.stringify).length,
    kept: 0,
  };
}

export const districts = {
  headingPatterns: {
    name: {
      exact: [NAME, /^(ward|district|zone|precinct)(name)?$/],
      loose: [/name$/, /(ward|district|zone|precinct)(id|no|num|number)?$/],
    },
    position: POSITION_PATTERNS.position,
  },
  requiredColumns: [
    {
      fieldNames: ["name"],
      message: "Which column holds each district's name?",
    },
    {
      fieldNames: ["position"],
      message: "Which column holds each district's boundary?",
    },
  ],
  valuesSchema: z.object({
    name: createRequiredTextSchema("Enter a name.").optional(),
  }),
  nameField: "name",
  hasShape: true,
  planReplacement,
  writeReplacement,
  undoReplacement,
};
