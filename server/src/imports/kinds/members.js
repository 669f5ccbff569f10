import { ApiError } from "@townkeep/domain/errors.js";
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";
import { getEditableMemberFields } from "@townkeep/domain/permissions.js";
import {
  createMemberSchema,
  patchMemberSchema,
} from "@townkeep/domain/schemas/members.js";
import compact from "lodash/compact.js";

import {
  assertEmailUnused,
  createMember,
  patchMember,
} from "../../operations/accounts/members.js";
import { listActiveAdminIds } from "../../queries/imports/imports.js";
import { findMember, listMembers } from "../../queries/accounts/members.js";
import { holdsPattern } from "../columns/columnValues.js";
import { createMissingFieldError, createRowError } from "../errors.js";
import { EMAIL, GENERIC_KEY, HOURLY_RATE, NAME } from "./sharedPatterns.js";

const headingPatterns = {
  email: {
    exact: [EMAIL],
    loose: [/^(?!.*(manager|supervisor|emergency)).*email/],
    byValues: /^(?!.*(manager|supervisor|emergency))./,
  },
  name: {
    exact: [
      /^fullname$/,
      NAME,
      /^(employee|staff|member|worker|person|display)name$/,
    ],
    loose: [/^(employee|staff(member)?|worker|person)$/],
  },
  firstName: {
    exact: [/^(first(name)?|givenname|forename|vorname|prenom)$/],
  },
  lastName: {
    exact: [/^(last(name)?|familyname|surname|nachname|apellidos?)$/],
  },
  phone: {
    exact: [
      /^((tele|cell|mobile)?phone|mobile|cell|tel|telefono?)(number|no)?$/,
    ],
    loose: [/^(?!.*emergency).*(phone|mobile)/],
  },
  role: { exact: [/^(role|rolle|rol|access(level)?)$/] },
  hourlyRate: HOURLY_RATE,
  active: {
    exact: [/^(is)?active$/, /^(status|aktiv|activo|actif)$/],
    loose: [/^(employee|employment|emp|staff)status$/],
  },
  employeeId: {
    exact: [
      /^(employee|emp|staff|payroll|personnel|badge)(id|number|num|no)$/,
      GENERIC_KEY,
    ],
  },
  jobTitle: {
    exact: [/^(job|position)title$/, /^(position|job|classification|title)$/],
  },
};

const MEMBER_DEFAULTS = createMemberSchema.omit({ name: true }).parse({});

function assertEditable(actor, member, values) {
  const editableFields = getEditableMemberFields(actor, member);
  const forbiddenField = Object.keys(values).find(
    (fieldName) =>
      values[fieldName] !== member[fieldName] &&
      !editableFields.includes(fieldName),
  );
  if (forbiddenField) {
    throw createRowError(
      `${IMPORT_FIELDS.members[forbiddenField].label} can only be set by an administrator. Leave that column out to import the rest.`,
    );
  }
}

export const members = {
  tableName: "members",
  headingPatterns,
  requiredColumns: [
    {
      fieldNames: ["name", "firstName", "lastName", "email", "employeeId"],
      message: "Which column holds each person's name or e-mail?",
    },
  ],
  valuesSchema: patchMemberSchema,
  nameField: "name",

  // Beside "First name" alone, a "Name" of single words is the surname; beside "Surname" alone, the given name.
  refineMapping(mapping, { columns }) {
    if ("name" in columns || !mapping.name || holdsPattern(mapping.name, / /))
      return;
    if (mapping.firstName && !("lastName" in mapping))
      Object.assign(mapping, { lastName: mapping.name, name: null });
    else if (mapping.lastName && !("firstName" in mapping))
      Object.assign(mapping, { firstName: mapping.name, name: null });
  },

  refineValues({ firstName, lastName, ...values }) {
    if (firstName || lastName)
      values.name ??= compact([firstName, lastName]).join(" ");
    return values;
  },

  buildInput(values) {
    const name = values.name ?? values.email;
    if (!name) throw createMissingFieldError("name", "Name: Enter a name.");
    return { ...MEMBER_DEFAULTS, ...values, name };
  },

  listByIds: (db, orgId, ids) => ids.map((id) => findMember(db, orgId, id)),
  listPage: listMembers,

  createPlanCheck(context, actor) {
    const adminIds = new Set(listActiveAdminIds(context.db, actor.orgId));
    return ({ stored = MEMBER_DEFAULTS, input, changes = input }) => {
      assertEditable(actor, stored, changes);
      if (changes.email && stored.hasLogin)
        throw createRowError(
          `${stored.name} signs in as ${stored.email}, so only they can change that address.`,
        );
      assertEmailUnused(context, actor.orgId, changes.email);
      if (
        !adminIds.has(stored.id) ||
        !("role" in changes || "active" in changes)
      )
        return;
      if (adminIds.size === 1) throw new ApiError("last_admin");
      adminIds.delete(stored.id);
    };
  },

  createRecords(context, actor, inputs) {
    for (const input of inputs)
      createMember(context, actor, { id: context.allocateId(), ...input });
  },
  patchRecord: patchMember,
};
