import { hasPosition } from "@townkeep/domain/geo.js";
import {
  buildPatchSchema,
  createTextSchema,
} from "@townkeep/domain/schemas/fields.js";
import { issueFields } from "@townkeep/domain/schemas/issues.js";

import { mergePatch } from "../../operations/shared/mergePatch.js";
import {
  findIssue,
  insertIssues,
  updateIssue,
} from "../../queries/issues/issues.js";
import { listIssues } from "../../queries/issues/issueLists.js";
import { insertRecordIds } from "../../queries/recordIds.js";
import { createMissingFieldError, createRowError } from "../errors.js";
import {
  EMAIL,
  GENERIC_KEY,
  LOOSE_KEYS,
  OPENING_DATE,
  POSITION_PATTERNS,
  STATUS_WORD,
  TYPE,
} from "./sharedPatterns.js";

const headingPatterns = {
  externalId: {
    exact: [
      /^externalid$/,
      /^(case|ticket|report|issue|(service)?request)(id|number|no|ref)$/,
      GENERIC_KEY,
    ],
    loose: LOOSE_KEYS,
  },
  category: {
    exact: [
      /^category$/,
      /^(complaint|request|issue|problem|report|case|service)(type|category)$/,
      /^servicename$/,
      TYPE,
    ],
  },
  text: {
    exact: [/^(text|description|details?|descripcion|beschreibung)$/],
    loose: [
      /^(?!.*(resolution|closure|status)).*descript/,
      /^(message|comments?|notes?|problem|issue|summary)$/,
      /title$/,
      /^subject$/,
    ],
  },
  ...POSITION_PATTERNS,
  reporterContact: {
    exact: [/^(reporter)?contact$/],
    loose: [
      /^(reporter|caller|resident|contact)(email|phone)$/,
      EMAIL,
      /^(phone|reporter|reportedby)$/,
    ],
  },
  photoUrls: {
    exact: [/^(photo|image|media)(url|link)?s?$/],
    loose: [/^(?!.*clos).*(photo|image|picture)/],
  },
  submittedAt: OPENING_DATE,
  closedAt: {
    exact: [
      /^(date)?(closed|resolved|completed)(at|on|date|dt|datetime|time)?$/,
      /^(close|closure|completion)date$/,
    ],
  },
  status: {
    exact: [/^((case|request|ticket|report)?status|openorclosed)$/],
    loose: [STATUS_WORD],
    byValues: /./,
  },
};

const FALLBACK_VALUES = { category: "other", photoUrls: [] };

export const issues = {
  tableName: "issues",
  headingPatterns,
  requiredColumns: [
    {
      fieldNames: ["text", "category", "externalId"],
      message: "Which column describes each report?",
    },
    {
      fieldNames: ["lat", "position", "address", "externalId"],
      message: "Which columns hold each report's position or address?",
    },
  ],
  valuesSchema: buildPatchSchema({
    ...issueFields,
    externalId: createTextSchema(),
  }),
  nameField: "text",
  dateField: "submittedAt",
  endDateField: "closedAt",

  // A reopened report keeps its closing date, so the status decides where there is one.
  refineValues({ closedAt: hasClosingDate, status, ...values }) {
    if (status ? status === "closed" : hasClosingDate)
      throw createRowError("This report is already closed.");
    return values;
  },

  buildInput(values) {
    const text = values.text ?? values.category;
    if (!hasPosition(values) && !values.address)
      throw createMissingFieldError(
        "address",
        "A report needs a position or an address, and this row has neither.",
      );
    if (!text)
      throw createMissingFieldError(
        "text",
        "Description: Describe the problem.",
      );
    return values.text ? values : { text, ...values };
  },
  fallbackValues: FALLBACK_VALUES,

  listByIds: (db, orgId, ids) => ids.map((id) => findIssue(db, orgId, id)),
  listPage: listIssues,

  // Not through createIssue, because an import links no uploads and alerts nobody.
  createRecords({ db, clock, allocateId }, { orgId, id: createdBy }, inputs) {
    const now = clock.now();
    const records = inputs.map((input) => ({
      id: allocateId(),
      externalId: input.externalId ?? null,
      category: input.category ?? FALLBACK_VALUES.category,
      text: input.text,
      address: input.address ?? null,
      lat: input.lat ?? null,
      lng: input.lng ?? null,
      reporterContact: input.reporterContact ?? null,
      photoUrls: input.photoUrls ?? FALLBACK_VALUES.photoUrls,
      submittedAt: input.submittedAt ?? now,
    }));
    insertIssues(db, orgId, records, {
      photoKeys: [],
      channel: "import",
      state: "new",
      createdBy,
      updatedAt: now,
    });
    insertRecordIds(db, orgId, {
      ids: records.map(({ id }) => id),
      recordType: "issue",
      createdBy,
    });
  },

  patchRecord(context, actor, id, patch) {
    const record = findIssue(context.db, actor.orgId, id);
    const { changes } = mergePatch(context, actor, {
      recordType: "issue",
      record,
      patch,
    });
    updateIssue(context.db, actor.orgId, id, changes);
  },
};
