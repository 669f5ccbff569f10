import { markNotificationsReadSchema } from "@townkeep/domain/schemas/notifications.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { buildListQuerySchema } from "@townkeep/domain/schemas/queryParameters.js";
import { Router } from "express";

import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from "../queries/notifications.js";

const listQuerySchema = buildListQuerySchema();

export function createNotificationsRouter({ db, clock, runTransaction }) {
  const router = Router();

  router.get("/", (req, res) => {
    const { orgId, id } = req.member;
    const page = listNotifications(
      db,
      orgId,
      id,
      parseInput(listQuerySchema, req.query),
    );
    res.json({ ...page, unreadCount: countUnreadNotifications(db, orgId, id) });
  });

  router.post("/read", async (req, res) => {
    const { orgId, id } = req.member;
    const { ids } = parseInput(markNotificationsReadSchema, req.body);
    await runTransaction(() =>
      markNotificationsRead(db, orgId, id, { ids, now: clock.now() }),
    );
    res.json({ unreadCount: countUnreadNotifications(db, orgId, id) });
  });

  return router;
}
