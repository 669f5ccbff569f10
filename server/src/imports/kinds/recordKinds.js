/**
 * Connects each kind of import to the schemas, queries and operations that its forms use.
 *
 * @typedef {object} RecordKind
 * @property {object} valuesSchema Validates any subset of the fields.
 * @property {{ fieldNames: string[], message: string }[]} requiredColumns One field of each group must be mapped.
 * @property {Function} buildInput Completes and validates the values of a new record.
 * @property {Function} listByKey The stored records that have a key.
 * @property {Function} listPage A page of all stored records.
 * @property {Function} [assertAllowed] Throws what the write would throw, without writing.
 * @property {Function} createRecord
 * @property {Function} patchRecord
 * @property {string} [searchTableName]
 */
import { hasPosition } from "@townkeep/domain/geo.js";
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";
import { getEditableMemberFields } from "@townkeep/domain/permissions.js";
import {
  createAssetSchema,
  patchAssetSchema,
} from "@townkeep/domain/schemas/assets.js";
import {
  createEquipmentSchema,
  patchEquipmentSchema,
} from "@townkeep/domain/schemas/equipment.js";
import {
  buildPatchSchema,
  createTextSchema,
} from "@townkeep/domain/schemas/fields.js";
import {
  buildIssueSchema,
  issueFields,
} from "@townkeep/domain/schemas/issues.js";
import {
  createMemberSchema,
  patchMemberSchema,
} from "@townkeep/domain/schemas/members.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import compact from "lodash/compact.js";

import { createAsset, patchAsset } from "../../operations/assets.js";
import { createEquipment, patchEquipment } from "../../operations/equipment.js";
import { createIssue } from "../../operations/issues.js";
import {
  assertNotLastAdmin,
  createMember,
  patchMember,
} from "../../operations/members.js";
import { mergePatch } from "../../operations/shared/mergePatch.js";
import { findAssetByTag, listAssets } from "../../queries/assets.js";
import { findEquipment, listEquipment } from "../../queries/equipment.js";
import {
  listEquipmentIdsByIdentifier,
  listIssueIdsByExternalId,
} from "../../queries/imports.js";
import { findIssue, listIssues, updateIssue } from "../../queries/issues.js";
import { findMemberByEmail, listMembers } from "../../queries/members.js";
import { createRowError } from "../errors.js";

const externalId = createTextSchema().optional();
const importedIssueSchema = buildIssueSchema({ externalId });
const MEMBER_DEFAULTS = createMemberSchema.omit({ name: true }).parse({});

const assets = {
  valuesSchema: patchAssetSchema,
  requiredColumns: [
    {
      fieldNames: ["name", "tag", "address"],
      message: "Which column holds each asset's name or tag?",
    },
    {
      fieldNames: ["lat", "position", "tag"],
      message: "Which columns hold each asset's position?",
    },
  ],
  buildInput(values) {
    if (!hasPosition(values))
      throw createRowError(
        "A new asset needs a position, and this row has none.",
      );
    return parseInput(createAssetSchema, {
      name: values.tag ?? values.address,
      type: "other",
      ...values,
    });
  },
  listByKey: (db, orgId, tag) => compact([findAssetByTag(db, orgId, tag)]),
  listPage: (db, orgId, page) =>
    listAssets(db, orgId, { ...page, archived: true }),
  createRecord: createAsset,
  patchRecord: patchAsset,
  searchTableName: "assets",
};

const equipment = {
  valuesSchema: patchEquipmentSchema,
  requiredColumns: [
    {
      fieldNames: ["name", "identifier"],
      message: "Which column holds each item's name or identifier?",
    },
  ],
  buildInput: (values) =>
    parseInput(createEquipmentSchema, { name: values.identifier, ...values }),
  listByKey: (db, orgId, identifier) =>
    listEquipmentIdsByIdentifier(db, orgId, identifier).map((id) =>
      findEquipment(db, orgId, id),
    ),
  listPage: listEquipment,
  createRecord: createEquipment,
  patchRecord: patchEquipment,
};

const members = {
  valuesSchema: patchMemberSchema,
  requiredColumns: [
    {
      fieldNames: ["name", "firstName", "lastName", "email"],
      message: "Which column holds each person's name or e-mail?",
    },
  ],
  buildInput: (values) =>
    parseInput(createMemberSchema, { name: values.email, ...values }),
  listByKey: (db, orgId, email) =>
    compact([findMemberByEmail(db, orgId, email)]),
  listPage: listMembers,
  assertAllowed(context, actor, values, member = MEMBER_DEFAULTS) {
    const changedFields = Object.keys(values).filter(
      (fieldName) => values[fieldName] !== member[fieldName],
    );
    const editableFields = getEditableMemberFields(actor, member);
    const forbiddenField = changedFields.find(
      (fieldName) => !editableFields.includes(fieldName),
    );
    if (forbiddenField) {
      throw createRowError(
        `${IMPORT_FIELDS.members[forbiddenField].label} can only be set by an administrator. Leave that column out to import the rest.`,
      );
    }
    if (changedFields.includes("role") || changedFields.includes("active"))
      assertNotLastAdmin(context, member);
  },
  createRecord: createMember,
  patchRecord: patchMember,
};

const issues = {
  valuesSchema: buildPatchSchema({ ...issueFields, externalId }),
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
  buildInput(values) {
    if (!hasPosition(values) && !values.address)
      throw createRowError(
        "A report needs a position or an address, and this row has neither.",
      );
    return parseInput(importedIssueSchema, {
      category: "other",
      text: values.category,
      channel: "import",
      ...values,
    });
  },
  listByKey: (db, orgId, key) =>
    listIssueIdsByExternalId(db, orgId, key).map((id) =>
      findIssue(db, orgId, id),
    ),
  listPage: listIssues,
  createRecord: createIssue,
  patchRecord(context, actor, id, patch) {
    const record = findIssue(context.db, actor.orgId, id);
    const { changes } = mergePatch(context, actor, {
      recordType: "issue",
      record,
      patch,
    });
    updateIssue(context.db, actor.orgId, id, changes);
  },
  searchTableName: "issues",
};

/** @type {Record<string, RecordKind>} */
export const RECORD_KINDS = { assets, equipment, members, issues };
