import { randomUUID } from "node:crypto";

import sortBy from "lodash/sortBy";

const { TEST_POSITION } = globalThis.serverSide;

async function reportProblem({ device, expected, name }) {
  const recordId = randomUUID();
  await device.runtime.outbox.createRecords([
    {
      recordType: "issue",
      recordId,
      payload: { category: "road", text: name, ...TEST_POSITION },
    },
  ]);
  expected.issueIds.push(recordId);
}

export const problemReports = {
  setUp({ expected }) {
    expected.issueIds = [];
  },
  actions: [[1, reportProblem]],
  async verify({ admin, expected, name }) {
    const { items } = await admin.get("/issues", { q: name });
    expect(sortBy(items.map(({ id }) => id))).toEqual(
      sortBy(expected.issueIds),
    );
  },
};
