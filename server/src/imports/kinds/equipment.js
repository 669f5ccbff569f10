import {
  createEquipmentSchema,
  patchEquipmentSchema,
} from "@townkeep/domain/schemas/equipment.js";

import { createEquipment, patchEquipment } from "../../operations/equipment.js";
import { findEquipment, listEquipment } from "../../queries/equipment.js";
import { createMissingFieldError } from "../errors.js";
import {
  GENERIC_KEY,
  HOURLY_RATE,
  LOOSE_KEYS,
  NAME,
  STATUS_WORD,
  TYPE,
} from "./sharedPatterns.js";

const headingPatterns = {
  identifier: {
    exact: [
      /^identifier$/,
      /^(equipment|vehicle|unit|fleet|asset)(id|number|no|code|tag)$/,
      GENERIC_KEY,
      /^tag$/,
    ],
    loose: [
      ...LOOSE_KEYS,
      /^(unit|vin|serial|registration|(licen[cs]e)?plate)$/,
    ],
  },
  name: {
    exact: [NAME, /^(equipment|vehicle|item|machine)(name)?$/],
    loose: [/description$/, /^(make(and)?)?model$/],
  },
  type: { exact: [TYPE, /^(equipment|vehicle)(type|class|category)$/] },
  hourlyRate: HOURLY_RATE,
  status: {
    exact: [/^(status|availability|estado|statut)$/],
    loose: [STATUS_WORD],
  },
  costCode: { exact: [/^(cost|fema(cost)?|rate)code$/] },
};

const FALLBACK_VALUES = createEquipmentSchema.omit({ name: true }).parse({});

export const equipment = {
  tableName: "equipment",
  headingPatterns,
  requiredColumns: [
    {
      fieldNames: ["name", "identifier"],
      message: "Which column holds each item's name or identifier?",
    },
  ],
  valuesSchema: patchEquipmentSchema,
  nameField: "name",

  buildInput(values) {
    const name = values.name ?? values.identifier;
    if (!name) throw createMissingFieldError("name", "Name: Enter a name.");
    return { ...values, name };
  },
  fallbackValues: FALLBACK_VALUES,

  listByIds: (db, orgId, ids) => ids.map((id) => findEquipment(db, orgId, id)),
  listPage: listEquipment,

  createRecords(context, actor, inputs) {
    for (const input of inputs)
      createEquipment(context, actor, {
        id: context.allocateId(),
        ...FALLBACK_VALUES,
        ...input,
      });
  },
  patchRecord: patchEquipment,
};
