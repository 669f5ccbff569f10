/** The classes that an import of assets reads, creates and gives new fields. */
import {
  buildFieldKey,
  listAllFields,
  MAX_CHOICES_PER_FIELD,
} from "@townkeep/domain/assetClasses.js";
import { ASSET_TYPE_LABELS } from "@townkeep/domain/enums.js";
import { createAssetClassSchema } from "@townkeep/domain/schemas/assetClasses.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import intersection from "lodash/intersection.js";
import isEmpty from "lodash/isEmpty.js";
import union from "lodash/union.js";

import {
  createAssetClass,
  patchAssetClass,
} from "../../operations/assets/assetClasses.js";
import {
  findAssetClass,
  findAssetClassByName,
  listAllAssetClasses,
  listHeldValues,
  updateAssetClass,
} from "../../queries/assets/assetClasses.js";
import { findAssetByTag } from "../../queries/assets/assets.js";
import { groupIntoMap } from "../../utils/groupIntoMap.js";
import { toKeptFieldName } from "../columns/keptColumns.js";
import { MissingOptionError } from "../errors.js";
import { suggestEnumValue, toChoiceKey } from "../values/choices.js";

/** The stored classes that the file's assets may have. */
function listAffectedClasses(db, orgId, assetClasses, { mapping, options }) {
  if (mapping.class) return assetClasses;
  const names = new Set(
    [options.defaults.class, ...(mapping.type?.samples ?? [])].map(toChoiceKey),
  );
  const ids = new Set(
    mapping.tag?.samples.map(
      (tag) => findAssetByTag(db, orgId, String(tag))?.classId,
    ),
  );
  return assetClasses.filter(
    ({ id, name }) => ids.has(id) || names.has(toChoiceKey(name)),
  );
}

export function loadClassReferences(db, orgId, { mapping, options }) {
  const assetClasses = listAllAssetClasses(db, orgId);
  const affectedClasses = listAffectedClasses(db, orgId, assetClasses, {
    mapping,
    options,
  });
  const canHaveClass =
    mapping.class ||
    mapping.type ||
    options.defaults.class ||
    affectedClasses.length > 0;
  if (options.keepColumns?.length > 0 && !canHaveClass)
    throw new MissingOptionError(
      "defaults",
      "Ticked columns become the fields of a class. Which class are these assets?",
      [{ label: "Import without those columns", options: { keepColumns: [] } }],
    );
  return {
    storedNames: { class: assetClasses.map(({ name }) => name) },
    classFields: affectedClasses.flatMap(listAllFields),
  };
}

/** The fields of `assetClass` by the name that each has among a row's values. A current field hides a retired one. */
export function indexClassFields(assetClass) {
  return new Map(
    listAllFields(assetClass)
      .toReversed()
      .map((field) => [toKeptFieldName(field.label), field]),
  );
}

/** The `fieldEdits` that let `assetClass`, which may not exist yet, hold the kept values of `records`. */
function buildFieldEdits(assetClass, records, keptFields) {
  const storedFields = listAllFields(assetClass);
  const edits = {};
  for (const [fieldName, { label, type }] of Object.entries(keptFields)) {
    const values = [
      ...new Set(records.map((record) => record[fieldName])),
    ].filter((value) => value !== undefined);
    if (values.length === 0) continue;
    const stored = storedFields.find(
      (field) => toChoiceKey(field.label) === toChoiceKey(label),
    );
    const kind = stored?.kind ?? type;
    const choices =
      kind === "choice"
        ? union(stored?.choices, values.map(String))
        : undefined;
    if (stored?.label === label && choices?.length === stored.choices?.length)
      continue;

    const key =
      stored?.key ??
      buildFieldKey(label, [
        ...storedFields.map((field) => field.key),
        ...Object.keys(edits),
      ]);
    edits[key] =
      choices?.length > MAX_CHOICES_PER_FIELD
        ? { key, label, kind: "text", choices: null }
        : { key, label, kind, choices };
  }
  return edits;
}

function chooseClassType(name, [{ row, input, stored }]) {
  const type = row.values.type ?? (stored ?? input).type ?? "other";
  return type === "other"
    ? (suggestEnumValue(name.split(" ").at(-1), ASSET_TYPE_LABELS) ?? type)
    : type;
}

/** Creates the classes, fields and choices that `plans` need. Returns the changed classes as they were. */
export function createClasses(context, actor, plans, keptFields) {
  const formerClasses = [];
  const getWrittenValues = ({ input, changes }) => changes ?? input;
  for (const [name, classPlans] of groupIntoMap(
    plans,
    (plan) => getWrittenValues(plan).class ?? plan.stored?.class,
  )) {
    const assetClass = findAssetClassByName(context.db, actor.orgId, name);
    const fieldEdits = buildFieldEdits(
      assetClass,
      classPlans.map(getWrittenValues),
      keptFields,
    );
    if (!assetClass) {
      const input = parseInput(createAssetClassSchema, {
        name,
        type: chooseClassType(name, classPlans),
        fields: Object.values(fieldEdits),
      });
      context.noteCreated(
        "asset_classes",
        createAssetClass(context, actor, input).record.id,
      );
    } else if (!isEmpty(fieldEdits)) {
      patchAssetClass(context, actor, assetClass.id, { fieldEdits });
      formerClasses.push({
        id: assetClass.id,
        fields: listAllFields(assetClass),
      });
    }
  }
  return formerClasses;
}

/** Removes the fields and choices that `formerClasses` lacked, apart from those that an asset still holds. */
export function restoreClasses({ db, clock }, { orgId }, formerClasses) {
  for (const { id, fields: formerFields } of formerClasses) {
    const fields = findAssetClass(db, orgId, id).fields.flatMap((field) => {
      const formerField = formerFields.find(({ key }) => key === field.key);
      const heldValues = listHeldValues(db, orgId, id, field.key);
      if (!formerField && heldValues.length === 0) return [];
      const neededChoices = union(formerField?.choices, heldValues);
      return field.choices
        ? { ...field, choices: intersection(field.choices, neededChoices) }
        : field;
    });
    updateAssetClass(db, orgId, id, { fields, updatedAt: clock.now() });
  }
}
