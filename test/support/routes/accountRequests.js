import { TEST_PASSWORD } from "../factories.js";
import {
  CONTACT_EMAIL,
  CONTACT_PHONE,
  CREATE_FIELDS,
  PATCH_FIELDS,
  SEARCH_QUERY,
} from "./sampleValues.js";

const ORGANIZATION = {
  name: "Eastbury",
  currency: "USD",
  taxRatePct: 5,
  timeZone: "America/Chicago",
};
const MEMBER = {
  name: "Helen Park",
  email: CONTACT_EMAIL,
  phone: CONTACT_PHONE,
  active: true,
};
const MEMBER_QUERY = { ...SEARCH_QUERY, role: "", active: "" };

export function buildAccountRequests(ids, secrets) {
  const password = TEST_PASSWORD;
  return {
    "GET /healthz": { access: "public" },
    "GET /config": { access: "public" },
    "POST /auth/register": {
      access: "public",
      body: { name: "Helen Park", email: CONTACT_EMAIL, password, code: null },
    },
    "POST /auth/login": {
      access: "public",
      body: { email: secrets.adminEmail, password },
    },
    "POST /auth/forgot": {
      access: "public",
      body: { email: secrets.adminEmail },
    },
    "POST /auth/reset": {
      access: "public",
      body: { code: secrets.resetCode, password },
    },
    "POST /auth/reset/preview": {
      access: "public",
      body: { code: secrets.resetCode },
    },
    "POST /auth/email": {
      access: "member",
      body: { email: CONTACT_EMAIL, currentPassword: password },
    },
    "POST /auth/email/preview": {
      access: "public",
      body: { code: secrets.emailCode },
    },
    "POST /auth/email/confirm": {
      access: "public",
      body: { code: secrets.emailCode },
    },
    "POST /auth/logout": { access: "session" },
    "POST /auth/password": {
      access: "session",
      body: { currentPassword: password, password },
    },
    "POST /invites": { access: "admin", body: { memberId: ids.inviteeId } },
    "POST /invites/preview": {
      access: "public",
      body: { code: secrets.inviteCode },
    },
    "POST /invites/accept": {
      access: "public",
      body: { code: secrets.inviteCode, password, leaveCurrent: false },
    },
    "GET /me": { access: "member" },
    "GET /me/features": { access: "member" },
    "GET /me/map": { access: "member" },
    "GET /me/coworkers": { access: "member", query: SEARCH_QUERY },
    "GET /server-status": { access: "admin" },
    "POST /server-status/confirm-restore": {
      access: "admin",
      body: { nextInvoiceNo: 30, nextWorkOrderNo: 300, nextIssueNo: 90 },
    },

    "POST /organizations": {
      access: "nonMember",
      body: { ...CREATE_FIELDS, ...ORGANIZATION, hourlyRate: 45 },
    },
    "GET /organizations/:id": {
      access: "member",
      params: { id: ids.organizationId },
    },
    "PATCH /organizations/:id": {
      access: "admin",
      params: { id: ids.organizationId },
      body: {
        ...PATCH_FIELDS,
        ...ORGANIZATION,
        overtimeMultiplier: 2,
        nextInvoiceNo: 3,
        address: "1 Town Square",
        paymentInstructions: "By check",
        notifyReporters: true,
        onCallEmail: "oncall@town.example",
        mailEveryReport: false,
        fieldCanCreateOrders: false,
        fieldCanUseAssets: false,
      },
    },

    "GET /members": { access: "office", query: MEMBER_QUERY },
    "GET /export/members.csv": { access: "office", query: MEMBER_QUERY },
    "GET /members/:id": { access: "office", params: { id: ids.inviteeId } },
    "POST /members/:id/sign-out": {
      access: "office",
      params: { id: ids.inviteeId },
    },
    "POST /members": {
      access: "office",
      body: { ...CREATE_FIELDS, ...MEMBER },
      adminFields: { role: "supervisor", hourlyRate: 30 },
    },
    "PATCH /members/:id": {
      access: "office",
      params: { id: ids.inviteeId },
      body: { ...PATCH_FIELDS, ...MEMBER },
      adminFields: {
        role: "supervisor",
        hourlyRate: 30,
        priceEarlierWork: true,
      },
    },
  };
}
