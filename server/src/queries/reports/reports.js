/** Chooses and names the rows of a report, and lists the orders behind one. */
import {
  apportionHundredths,
  FIELDS_BY_GROUPING,
} from "@townkeep/domain/reporting.js";
import sum from "lodash/sum.js";

import { selectPage } from "../../db/pagination.js";
import { getSeqRange } from "../../db/searchIndex.js";
import { getStatement } from "../../db/statements.js";
import { NO_VALUE } from "../costs/ledgerBlocks.js";
import { getAssetLabels, getMemberLabels } from "../namesakes.js";
import { getRecordNameSql } from "../workOrders/orderFieldSql.js";
import { createSums } from "./reportSums.js";
import { listOrderShares, scanLedger } from "./scanLedger.js";

const ASSET_NAME =
  "iif(instr(name, tag) = 0, name || ' (' || tag || ')', name)";

const LABEL_QUERIES = { assignee: getMemberLabels, asset: getAssetLabels };

/** The SQL of the name of the row whose key is `keySql`. */
function buildRowName(groupBy, keySql) {
  if (groupBy === "asset")
    return `(SELECT ${ASSET_NAME} FROM assets WHERE id = ${keySql})`;
  const resource =
    groupBy === "assignee" ? "members" : FIELDS_BY_GROUPING[groupBy]?.resource;
  return resource ? getRecordNameSql({ resource }, keySql) : "NULL";
}

// There can be thousands of rows, and two JSON texts are parsed faster than that many are fetched.
function buildSelectKeysAndNames(groupBy) {
  if (groupBy === "asset") {
    return `SELECT json_group_array(a.id), json_group_array(${ASSET_NAME})
      FROM json_each(@numbersJson) n LEFT JOIN assets a ON a.seq = CAST(@minSeq AS INTEGER) - 1 + nullif(n.value, ${NO_VALUE})`;
  }
  return `SELECT json_group_array(k.key), json_group_array(${buildRowName(groupBy, "k.key")})
    FROM json_each(@numbersJson) n LEFT JOIN ledger_keys k ON k.number = n.value`;
}

/** The groups that count an order, or that have a response figure under that measure. */
function listKeyedGroups(
  db,
  orgId,
  { groupBy, measures },
  { sumsByKeyNumber },
) {
  const hasResponseRows = measures.includes("response");
  // In ascending order, so that the assets are read in the order of their table.
  const keyNumbers = new Int32Array(sumsByKeyNumber.keys()).sort();
  const [keys, names] = getStatement(db, buildSelectKeysAndNames(groupBy))
    .raw()
    .get({ ...getSeqRange(db, orgId), numbersJson: `[${keyNumbers}]` })
    .map((json) => JSON.parse(json));
  return keys
    .map((key, index) => {
      const group = sumsByKeyNumber.get(keyNumbers[index]);
      group.key = key ?? "none";
      group.name = names[index];
      return group;
    })
    .filter(({ count }) => count > 0 || hasResponseRows);
}

function listMonthGroups({ monthKeys, sumsByKeyNumber }) {
  return monthKeys.map((key, index) =>
    Object.assign(sumsByKeyNumber.get(index) ?? createSums(index), { key }),
  );
}

/** An empty group for each of `requiredKeys` that `groups` lack. */
function listMissingGroups(db, groupBy, groups, requiredKeys) {
  if (requiredKeys.length === 0) return [];
  const missingKeys = new Set(requiredKeys);
  for (const { key } of groups) missingKeys.delete(key);
  const sql = `SELECT k.value AS key, ${buildRowName(groupBy, "k.value")} AS name FROM json_each(?) k`;
  return getStatement(db, sql)
    .all(JSON.stringify([...missingKeys]))
    .map((row) => Object.assign(createSums(), row));
}

/** Renames the groups that would otherwise read the same. */
function labelNamesakeGroups(db, orgId, groupBy, groups) {
  const getLabels = LABEL_QUERIES[groupBy];
  const names = groups.map(({ key, name }) => name?.toLowerCase() ?? key);
  if (!getLabels || new Set(names).size === groups.length) return;
  const labels = getLabels(db, orgId);
  for (const group of groups) group.name = labels.get(group.key) ?? group.name;
}

/** Sets `hourHundredths` on each of `shares`, so that they add up to `totalHundredths`, and returns that. */
function assignHours(shares, totalHundredths) {
  const hundredths = apportionHundredths(shares, totalHundredths);
  shares.forEach((share, index) => {
    share.hourHundredths = hundredths[index];
  });
  return sum(hundredths);
}

/**
 * `{ groups, totalSums }`, as createSums describes them. A group is one row, with its `key` and `name`.
 * Every month and each of `requiredKeys` has one.
 */
export function sumReport(db, organization, query, requiredKeys = []) {
  const { groupBy } = query;
  const scan = scanLedger(db, organization, query);
  const scannedGroups =
    groupBy === "month"
      ? listMonthGroups(scan)
      : listKeyedGroups(db, organization.id, query, scan);
  const groups = scannedGroups.concat(
    listMissingGroups(db, groupBy, scannedGroups, requiredKeys),
  );
  labelNamesakeGroups(db, organization.id, groupBy, groups);
  const { totalSums } = scan;
  totalSums.hourHundredths = assignHours(groups);
  return { groups, totalSums };
}

/** A page of the orders behind the row `query.key`, each with its `share` of it. Costliest first. */
export function listReportRowOrders(db, organization, query) {
  const { groups } = sumReport(db, organization, query);
  const group = groups.find(({ key }) => key === query.key);
  if (!group) return { items: [], nextCursor: null };
  const shares = listOrderShares(db, organization, query, group.keyNumber);
  assignHours(shares, group.hourHundredths);
  const sharesBySeq = new Map(shares.map((share) => [share.key, share]));
  const costs = shares.map(({ key, cents }) => [key, sum(cents)]);
  return selectPage(
    db,
    {
      select: `
        SELECT w.seq, w.id, w.number, w.title, w.category, w.status, w.cost_total_cents / 100.0 AS costTotal,
               cost.value AS costCents
        FROM json_each(@costsJson) cost CROSS JOIN work_orders w ON w.seq = CAST(cost.key AS INTEGER)`,
      conditions: ["w.org_id = @orgId"],
      params: {
        orgId: organization.id,
        costsJson: JSON.stringify(Object.fromEntries(costs)),
      },
      sortKeys: { costCents: "cost.value", number: "w.number" },
      descending: true,
      mapRow: (order) => ({ ...order, share: sharesBySeq.get(order.seq) }),
    },
    query,
  );
}
