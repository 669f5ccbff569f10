import { assertPermission } from "@townkeep/domain/permissions.js";

/** Answers 403 unless the role of `req.member` has `permission`. */
export function requirePermission(permission) {
  return (req, res, next) => {
    assertPermission(req.member, permission);
    next();
  };
}
