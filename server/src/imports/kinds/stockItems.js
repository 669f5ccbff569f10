import { patchStockItemSchema } from "@townkeep/domain/schemas/stock.js";

import {
  createStockItem,
  patchStockItem,
} from "../../operations/stock/items.js";
import {
  findStockItem,
  listStockItems,
} from "../../queries/stock/stockItems.js";
import { createMissingFieldError } from "../errors.js";
import { ARCHIVED, NAME } from "./sharedPatterns.js";

const headingPatterns = {
  name: {
    exact: [NAME, /^(material|item|product|part)(name)?$/],
    loose: [/desc(ription)?$/, /^(?!.*(vendor|supplier)).*name$/],
  },
  unit: {
    exact: [/^(units?|uom|um|unitofmeasure)$/],
    loose: [/(?<!per|cost|price)(unit|uom|measure)$/],
  },
  unitCost: {
    exact: [/^unit(cost|price)$|^(cost|price)((per)?unit|each)$/],
    loose: [/^(?!.*(total|ext|value)).*(cost|price)$/],
  },
  reorderLevel: {
    exact: [/^reorder(level|point|at)?$/],
    loose: [/^min(imum)?(qty|quantity|stock|level)?$/],
  },
  archived: ARCHIVED,
};

export const stockItems = {
  tableName: "stock_items",
  headingPatterns,
  requiredColumns: [
    {
      fieldNames: ["name"],
      message: "Which column holds each material's name?",
    },
    {
      fieldNames: ["unitCost", "name"],
      message: "Which column holds each material's unit cost?",
    },
  ],
  valuesSchema: patchStockItemSchema,
  nameField: "name",

  buildInput(values) {
    if (!values.name)
      throw createMissingFieldError("name", "Name: Enter a name.");
    if (values.unitCost === undefined)
      throw createMissingFieldError(
        "unitCost",
        "A new material needs a unit cost. Write 0 if it is free.",
      );
    return { unit: "each", archived: false, ...values };
  },

  listByIds: (db, orgId, ids) => ids.map((id) => findStockItem(db, orgId, id)),
  listPage: (db, orgId, page) =>
    listStockItems(db, orgId, { ...page, archived: true }),

  createRecords(context, actor, inputs) {
    for (const input of inputs)
      createStockItem(context, actor, { id: context.allocateId(), ...input });
  },
  patchRecord: patchStockItem,
};
