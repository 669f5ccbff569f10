import { randomUUID } from "node:crypto";

const createUniqueName = (prefix) => `${prefix} ${randomUUID().slice(0, 8)}`;

export function createWorkType(client, fields) {
  return client.post("/work-types", {
    name: createUniqueName("Type"),
    category: "road",
    ...fields,
  });
}

/** `members` are clients. */
export function createCrew(client, members, fields) {
  return client.post("/crews", {
    name: createUniqueName("Crew"),
    memberIds: members.map(({ member }) => member.id),
    ...fields,
  });
}
