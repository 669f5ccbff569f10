import { describeAuditEntry } from "@townkeep/mobile/src/utils/edits/describeAuditEntry";

test.each([
  ["an upload", [], ["a"], "Photo added to log entry"],
  ["a removal", ["a", "b"], ["a"], "Log entry edited"],
])(
  "the edit history titles %s of a photo",
  (description, keysBefore, keysAfter, expectedTitle) => {
    const entry = {
      recordType: "logEntry",
      action: "update",
      before: { photoKeys: keysBefore },
      after: { photoKeys: keysAfter },
    };

    expect(describeAuditEntry(entry, {}, new Map()).title).toBe(expectedTitle);
  },
);
