import { matchesAddress } from "@townkeep/domain/addresses.js";
import {
  containsSearchText,
  normalizeSearchText,
} from "@townkeep/domain/searchText.js";
import Database from "better-sqlite3";
import memoize from "lodash/memoize.js";
// This also adds `moment.tz` for the domain's rules, in every thread and command.
import moment from "moment-timezone";

const MAX_IDLE_WAL_BYTES = 16 * 1024 * 1024;

const getZone = memoize((timeZone) => moment.tz.zone(timeZone));

/** Shifts `epochSeconds` so that SQLite's date functions, which know only UTC, give its date in `timeZone`. */
function toLocalEpochSeconds(epochSeconds, timeZone) {
  return epochSeconds - 60 * getZone(timeZone).utcOffset(epochSeconds * 1000);
}

/** Opens a connection with the settings that every thread must share. */
export function openDatabase(filePath, { readonly = false } = {}) {
  const db = new Database(filePath, { readonly });
  db.pragma("journal_mode = WAL");
  // better-sqlite3 defaults to NORMAL under WAL, which can lose the last commits on power loss.
  db.pragma("synchronous = FULL");
  // Otherwise the write-ahead log keeps the size of the largest import.
  db.pragma(`journal_size_limit = ${MAX_IDLE_WAL_BYTES}`);
  db.pragma("foreign_keys = ON");
  db.function(
    "normalize_search_text",
    { deterministic: true },
    normalizeSearchText,
  );
  db.function(
    "contains_search_text",
    { deterministic: true },
    (text, searchText) => Number(containsSearchText(text, searchText)),
  );
  db.function(
    "matches_address",
    { deterministic: true },
    (address, searchText) => Number(matchesAddress(address, searchText)),
  );
  db.function("local_unixepoch", { deterministic: true }, toLocalEpochSeconds);
  return db;
}
