import { z } from "zod/v3";

import { FIELD_KIND_LABELS, MAX_FIELDS_PER_CLASS } from "../assetClasses.js";
import { IMPORT_FIELDS, isChoiceField } from "../importFields.js";
import { MAX_IMPORT_ROWS } from "../limits.js";
import {
  allowBlank,
  booleanSchema,
  createArraySchema,
  createEnumSchema,
  createTextSchema,
} from "./fields.js";

const MAX_JOINED_COLUMNS = 20;
const HEADING_MESSAGE = "Name a column by its heading.";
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
    `Choose one of ${Object.keys(IMPORT_FIELDS).join(", ")}.`,
  ),
});

function validateFieldNames(options, context) {
  const fields = IMPORT_FIELDS[options.kind];
  for (const optionName of ["columns", "defaults", "values"]) {
    const fieldNames = Object.keys(fields).filter(
      (name) => optionName !== "values" || isChoiceField(fields[name]),
    );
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

function createUnionSchema(schemas, message) {
  return z.union(schemas, { errorMap: () => ({ message }) });
}

const headingSchema = z.string({ message: HEADING_MESSAGE });

const valueMapSchema = z.record(
  createUnionSchema(
    [createTextSchema(), z.boolean(), z.null()],
    "Use one of our values, or null to skip those rows.",
  ),
  { message: "Map each of the file's values to one of ours." },
);

export const importOptionsSchema = importKindSchema
  .extend({
    dryRun: booleanSchema.default(false),
    columns: z
      .record(
        createUnionSchema(
          [
            headingSchema,
            z
              .array(headingSchema)
              .min(1, HEADING_MESSAGE)
              .max(
                MAX_JOINED_COLUMNS,
                `Join at most ${MAX_JOINED_COLUMNS} columns.`,
              ),
            z.null(),
          ],
          HEADING_MESSAGE,
        ),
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
    values: z
      .record(valueMapSchema, { message: "Map each field to its values." })
      .default({}),
    keepColumns: createArraySchema(
      headingSchema,
      MAX_FIELDS_PER_CLASS,
      "headings",
    ).nullish(),
    fieldKinds: z
      .record(createEnumSchema(FIELD_KIND_LABELS, "Choose a kind of field."), {
        message: "Map each heading to a kind of field.",
      })
      .default({}),
    keyMatches: allowBlank(
      z.enum(["ask", "update", "ignore"], {
        message: "Use ask, update or ignore.",
      }),
    ),
    likelyMatches: allowBlank(
      createUnionSchema(
        [
          z.enum(["update", "add"]),
          createArraySchema(
            z.number({ message: "Use row numbers." }),
            MAX_IMPORT_ROWS,
            "rows",
          ),
        ],
        "Use update, add or a list of row numbers.",
      ),
    ),
    forgetAnswers: booleanSchema.default(false),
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
