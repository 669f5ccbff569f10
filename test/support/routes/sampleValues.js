/** Values that the sample requests of several routes share. */
import { randomUUID } from "node:crypto";

export const TIMESTAMP = "2026-01-12T15:00:00.000Z";
export const CREATE_FIELDS = { id: randomUUID() };
// The server caps a future time at now, so the edit is never superseded.
export const PATCH_FIELDS = { updatedAt: "2199-01-01T00:00:00.000Z" };

// An empty parameter is valid and means absent. It is listed so that it receives odd values.
export const PAGE_QUERY = { limit: 10, cursor: "" };
export const SEARCH_QUERY = { ...PAGE_QUERY, q: "" };
export const MAP_QUERY = { bbox: "-74,42,-72,43", zoom: 12 };
export const DATE_RANGE = { from: "2026-01-01", to: "2026-01-31" };

export const CONTACT_EMAIL = "helen.park@mail.example";
export const CONTACT_PHONE = "413-555-0188";
