import {
  CREATE_FIELDS,
  PAGE_QUERY,
  PATCH_FIELDS,
  TIMESTAMP,
} from "./sampleValues.js";

export function buildCommentRequests(ids) {
  const thread = {
    workOrderId: ids.workOrderId,
    issueId: "",
    assetId: "",
    invoiceId: "",
  };
  const content = { text: "Which gate?", mediaKeys: [], mediaFollows: false };
  const params = { id: ids.adminCommentId };

  return {
    "GET /comments": {
      access: "assigned",
      query: { ...PAGE_QUERY, ...thread },
    },
    "POST /comments": {
      access: "assigned",
      body: { ...CREATE_FIELDS, ...thread, ...content, savedAt: TIMESTAMP },
      adminFields: { mediaKeys: [ids.adminUploadKey] },
    },
    "PATCH /comments/:id": {
      access: "adminAsAuthor",
      params,
      body: { ...PATCH_FIELDS, ...content, removeMediaKeys: [] },
      adminFields: { addMediaKeys: [ids.adminUploadKey] },
    },
    "DELETE /comments/:id": {
      access: "adminAsAuthor",
      params,
      query: { deletedAt: "" },
    },
    "DELETE /issues/:id/not-fixed": {
      access: "office",
      params: { id: ids.pairedIssueId },
      query: { notFixedAt: "" },
    },
  };
}
