import { z } from "zod/v3";

import { IMPORT_FIELDS } from "../importFields.js";
import {
  allowBlank,
  booleanSchema,
  createEnumSchema,
  createTextSchema,
} from "./fields.js";

const EPSG_MESSAGE = "Enter an EPSG code of 4 to 6 digits, such as 27700.";

/** Accepts 27700, "27700" and "EPSG:27700". */
const epsgSchema = z
  .union([z.string(), z.number()], { message: EPSG_MESSAGE })
  .transform((code) =>
    String(code)
      .trim()
      .replace(/^epsg[:\s]*/i, ""),
  )
  .pipe(
    z
      .string()
      .regex(/^\d{4,6}$/, EPSG_MESSAGE)
      .transform(Number),
  );

export const epsgAnswerSchema = z.object({ epsg: epsgSchema });

export const importKindSchema = z.object({
  kind: createEnumSchema(
    IMPORT_FIELDS,
    "Choose assets, equipment, members or issues.",
  ),
});

function validateFieldNames(options, context) {
  const fieldNames = Object.keys(IMPORT_FIELDS[options.kind]);
  for (const optionName of ["columns", "defaults"]) {
    const unknownName = Object.keys(options[optionName]).find(
      (name) => !fieldNames.includes(name),
    );
    if (unknownName !== undefined) {
      context.addIssue({
        code: "custom",
        path: [optionName],
        message: `“${unknownName}” is not a field. Use ${fieldNames.join(", ")}.`,
      });
    }
  }
}

export const importOptionsSchema = importKindSchema
  .extend({
    dryRun: booleanSchema.default(false),
    columns: z
      .record(
        z.string({ message: "Name a column by its heading." }).nullable(),
        {
          message: "Map each field to a column heading.",
        },
      )
      .default({}),
    defaults: z
      .record(
        z.union([z.string(), z.number(), z.boolean(), z.null()], {
          message: "Use text, a number, true or false.",
        }),
        { message: "Map each field to a value." },
      )
      .default({}),
    sheet: allowBlank(z.string({ message: "Name a sheet." })),
    encoding: allowBlank(createTextSchema()),
    epsg: allowBlank(epsgSchema),
    dateOrder: allowBlank(
      z.enum(["dmy", "mdy"], { message: "Use dmy or mdy." }),
    ),
    swapCoordinates: booleanSchema.default(false),
    includeSkippedRows: booleanSchema.default(false),
  })
  .superRefine(validateFieldNames);
