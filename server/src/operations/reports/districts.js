import { randomUUID } from "node:crypto";

import groupBy from "lodash/groupBy.js";
import map from "lodash/map.js";

import {
  deleteOtherDistricts,
  listAllDistricts,
  saveDistrict,
} from "../../queries/reports/districts.js";
import { listAllOrderSeqs } from "../../queries/workOrders/orderRefreshes.js";
import { recordAudit } from "../shared/recordAudit.js";
import { refreshOrders } from "../workOrders/orderRefreshes.js";

// An import runs in a worker thread, so it can reassign more orders at once than a request could.
const MAX_IMMEDIATE_ORDERS = 1000;

// Sorts "Ward 2" before "Ward 10".
const nameCollator = new Intl.Collator("en", { numeric: true });

export function getNameKey({ name }) {
  return name.toLowerCase();
}

function listPolygons({ geometry: { type, coordinates } }) {
  return type === "Polygon" ? [coordinates] : coordinates;
}

/** One district of all `areas`, with the id and name of the first. */
export function mergeAreas(areas) {
  const [{ id, name }] = areas;
  return {
    id,
    name,
    boundary: {
      type: "MultiPolygon",
      coordinates: areas.flatMap(listPolygons),
    },
  };
}

function mergeAreasByName(areas) {
  return Object.values(groupBy(areas, getNameKey))
    .map(mergeAreas)
    .sort((left, right) => nameCollator.compare(left.name, right.name));
}

/**
 * Replaces all of the organization's districts, and reassigns its orders. Each of `areas` has a
 * `name` and a `geometry`: a GeoJSON Polygon or MultiPolygon in WGS 84. Areas of one name become one
 * district, and a name that the organization already has keeps its id. A restored area brings its `id`.
 */
export function replaceDistricts(context, actor, areas) {
  const { db, clock } = context;
  const { orgId } = actor;
  const now = clock.now();
  const formerDistricts = listAllDistricts(db, orgId);
  const idsByName = new Map(
    formerDistricts.map((district) => [getNameKey(district), district.id]),
  );
  const districts = mergeAreasByName(areas).map((district, sortIndex) => ({
    ...district,
    id: idsByName.get(getNameKey(district)) ?? district.id ?? randomUUID(),
    sortIndex,
    now,
  }));

  deleteOtherDistricts(db, orgId, map(districts, "id"));
  for (const district of districts) saveDistrict(db, orgId, district);
  refreshOrders(
    context,
    "district",
    listAllOrderSeqs(db, orgId),
    MAX_IMMEDIATE_ORDERS,
  );
  recordAudit(context, actor, {
    recordType: "organization",
    recordId: orgId,
    action: "update",
    before: { districts: map(formerDistricts, "name") },
    after: { districts: map(districts, "name") },
  });
  return { items: listAllDistricts(db, orgId) };
}
