import { createMemberSchema } from "@townkeep/domain/schemas/members.js";
import { createWorkOrderSchema } from "@townkeep/domain/schemas/workOrders.js";
import {
  createMember,
  patchMember,
} from "@townkeep/server/src/operations/accounts/members.js";
import { createWorkOrder } from "@townkeep/server/src/operations/workOrders/workOrders.js";

import { getStreetLocation, STREETS } from "./geography.js";

/** A seasonal worker who has left while still on an unfinished order. */
export function seedFormerStaff(town) {
  const { context, admin } = town;
  town.setDaysAgo(1);
  const { id } = createMember(
    context,
    admin,
    createMemberSchema.parse({ name: "Owen Pratt", hourlyRate: 22 }),
  ).record;
  createWorkOrder(
    context,
    admin,
    createWorkOrderSchema.parse({
      ...getStreetLocation(STREETS[2], 0.4),
      title: "Repaint the crosswalk by the yard",
      category: "road",
      priority: "low",
      assigneeIds: [id],
    }),
  );
  patchMember(context, admin, id, { active: false });
}
