import { createFieldError } from "@townkeep/domain/errors.js";

/** `namesake` is any stored record with the name that record `id` is to have. `noun` names their kind. */
export function assertNameAvailable({ id, namesake, noun }) {
  if (!namesake || namesake.id === id) return;
  const message = namesake.archived
    ? `An archived ${noun} has this name. Restore or rename that one.`
    : `Another ${noun} has this name.`;
  throw createFieldError("name", message, "taken");
}
