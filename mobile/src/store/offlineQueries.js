/** The queries that are kept on the device, so that the app starts with no signal. */
import { MAX_PAGE_SIZE } from "@townkeep/domain/limits.js";
import { isOfficeMember } from "@townkeep/domain/permissions.js";
import chunk from "lodash/chunk";
import differenceBy from "lodash/differenceBy";
import pick from "lodash/pick";

import { fetchAllPages } from "../api/fetchAllPages";
import { UNFINISHED_FILTER } from "../utils/workOrders/workOrderFilters";
import {
  clearKeptAssets,
  KEPT_ASSETS_KEY,
  prefetchKeptAssets,
} from "./assetQueries";
import { getOwnHoursQuery, OWN_HOURS_KEY } from "./ownHoursQueries";

const PICK_LIST_STALE_TIME_MS = 5 * 60_000;
// The requests of a batch are started in one task, during which no tap is answered.
const FETCH_BATCH_SIZE = 4;
const SUMMARY_FIELDS = [
  "id",
  "number",
  "title",
  "category",
  "workTypeId",
  "workTypeName",
  "priority",
  "status",
  "failedCount",
  "scheduleId",
  "address",
  "assetName",
  "assetTag",
  "lat",
  "lng",
  "dueDate",
  "assignees",
  "finishedAt",
  "invoiceId",
  "invoicedAt",
  "createdAt",
  "updatedAt",
];

export const ASSIGNED_ORDERS_KEY = ["assignedWorkOrders"];

/** A row of the assigned orders. */
export function toOrderSummary(workOrder) {
  return pick(workOrder, SUMMARY_FIELDS);
}

export function getWorkOrderKey(id) {
  return ["getWorkOrder", id];
}

export function getWorkOrderQuery(api, id) {
  return { queryKey: getWorkOrderKey(id), queryFn: () => api.getWorkOrder(id) };
}

/** The member's unfinished orders by priority, then their newest finished ones. */
export function getAssignedOrdersQuery(api, member) {
  async function fetchAssignedOrders() {
    const assigneeId = member.id;
    const unfinished = await fetchAllPages(api.listWorkOrders, {
      assigneeId,
      sort: "priority",
      status: UNFINISHED_FILTER,
    });
    const finished = await api.listWorkOrders({
      assigneeId,
      status: "completed,cancelled",
    });
    // An order that finished between the two requests is in both lists.
    const finishedIds = new Set(finished.items.map(({ id }) => id));
    const workOrders = [
      ...unfinished.items.filter(({ id }) => !finishedIds.has(id)),
      ...finished.items,
    ];
    const rows = workOrders.map(toOrderSummary);
    if (unfinished.nextCursor) rows.at(-1).endsTruncatedList = true;
    return rows;
  }
  return { queryKey: ASSIGNED_ORDERS_KEY, queryFn: fetchAssignedOrders };
}

function pickItemFields(page, fieldNames) {
  return { ...page, items: page.items.map((item) => pick(item, fieldNames)) };
}

const PICK_LIST_FETCHERS = {
  equipment: async (api) =>
    pickItemFields(await fetchAllPages(api.listEquipment), [
      "id",
      "name",
      "identifier",
      "hourlyRate",
      "status",
      "outOfServiceAt",
      "createdAt",
    ]),
  members: async (api) =>
    pickItemFields(await fetchAllPages(api.listMembers), [
      "id",
      "name",
      "label",
      "role",
      "hourlyRate",
      "active",
    ]),
  coworkers: (api) => fetchAllPages(api.listCoworkers),
  workTypes: async (api) =>
    pickItemFields(await fetchAllPages(api.listWorkTypes), [
      "id",
      "name",
      "category",
      "unit",
      "targetDays",
      "checklist",
      "archived",
    ]),
  crews: async (api) =>
    pickItemFields(await fetchAllPages(api.listCrews), [
      "id",
      "name",
      "activeMemberIds",
      "equipmentIds",
    ]),
  assetClasses: async (api) =>
    pickItemFields(await fetchAllPages(api.listAssetClasses), [
      "id",
      "name",
      "type",
      "fields",
      "retiredFields",
      "lifeYears",
      "archived",
    ]),
  stockItems: async (api) =>
    pickItemFields(await fetchAllPages(api.listStockItems), [
      "id",
      "name",
      "unit",
      "unitCost",
      "archived",
    ]),
  materials: async (api) =>
    pickItemFields(await api.listMaterials({ limit: MAX_PAGE_SIZE }), [
      "desc",
      "unitCost",
    ]),
};

const FIELD_PICK_LIST_NAMES = [
  "coworkers",
  "equipment",
  "materials",
  "stockItems",
  "workTypes",
  "crews",
];

const getPickListKey = (name) => ["pickList", name];

// The key under which useApiQuery reads it.
const MAP_SETTINGS_KEY = ["getMapSettings", undefined];

const FEATURE_USAGE_KEY = ["getFeatureUsage"];

export function getFeatureUsageQuery(api) {
  return { queryKey: FEATURE_USAGE_KEY, queryFn: () => api.getFeatureUsage() };
}

/** What a field worker needs beside the orders' details. */
export const FIELD_QUERY_KEYS = [
  ASSIGNED_ORDERS_KEY,
  MAP_SETTINGS_KEY,
  ...FIELD_PICK_LIST_NAMES.map(getPickListKey),
];

/** Every stored query but the orders' details. */
export const LIST_QUERY_KEYS = [
  ASSIGNED_ORDERS_KEY,
  MAP_SETTINGS_KEY,
  ...Object.keys(PICK_LIST_FETCHERS).map(getPickListKey),
  FEATURE_USAGE_KEY,
  OWN_HOURS_KEY,
  KEPT_ASSETS_KEY,
];

/** `name` is a key of PICK_LIST_FETCHERS. "members" is for the office only. */
export function getPickListQuery(api, name) {
  return {
    queryKey: getPickListKey(name),
    queryFn: () => PICK_LIST_FETCHERS[name](api),
  };
}

/** Fetches the pick lists, the map's area, the features in use, a worker's hours, the assigned orders, and the detail of each order that has changed. */
export async function prefetchOfflineQueries({ api, queryClient }, member) {
  const pickListNames = isOfficeMember(member)
    ? Object.keys(PICK_LIST_FETCHERS)
    : FIELD_PICK_LIST_NAMES;
  const [workOrders] = await Promise.all([
    queryClient.fetchQuery(getAssignedOrdersQuery(api, member)),
    queryClient.fetchQuery({
      queryKey: MAP_SETTINGS_KEY,
      queryFn: () => api.getMapSettings(),
      staleTime: PICK_LIST_STALE_TIME_MS,
    }),
    queryClient.prefetchQuery(getFeatureUsageQuery(api)),
    !isOfficeMember(member) &&
      queryClient.fetchQuery({
        ...getOwnHoursQuery(api),
        staleTime: PICK_LIST_STALE_TIME_MS,
      }),
  ]);

  const changedOrders = workOrders.filter(
    ({ id, updatedAt }) =>
      queryClient.getQueryData(getWorkOrderKey(id))?.updatedAt !== updatedAt,
  );
  const queries = [
    ...pickListNames.map((name) => ({
      ...getPickListQuery(api, name),
      staleTime: PICK_LIST_STALE_TIME_MS,
    })),
    ...changedOrders.map(({ id }) => ({
      ...getWorkOrderQuery(api, id),
      staleTime: 0,
    })),
  ];
  for (const batch of chunk(queries, FETCH_BATCH_SIZE))
    await Promise.all(batch.map((query) => queryClient.fetchQuery(query)));
}

/**
 * Fetches the classes and the assets around the assigned orders, for a field worker who may use
 * them. `previousOrders` are the assigned orders as they were before this sync.
 */
export async function prefetchFieldAssets(runtime, previousOrders) {
  const { api, queryClient, session } = runtime;
  const { member, organization } = session.store.getState();
  if (!member || isOfficeMember(member) || !organization.fieldCanUseAssets) {
    clearKeptAssets(queryClient);
    return;
  }
  const newPlaces = differenceBy(
    queryClient.getQueryData(ASSIGNED_ORDERS_KEY),
    previousOrders,
    ({ lat, lng }) => `${lat},${lng}`,
  );
  await Promise.all([
    prefetchKeptAssets(runtime, newPlaces.length > 0),
    queryClient.fetchQuery({
      ...getPickListQuery(api, "assetClasses"),
      staleTime: PICK_LIST_STALE_TIME_MS,
    }),
  ]);
}
