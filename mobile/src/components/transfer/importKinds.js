import { CONDITION_LABELS } from "@townkeep/domain/assetClasses.js";
import {
  ASSET_TYPE_LABELS,
  EQUIPMENT_STATUS_LABELS,
  ROLE_LABELS,
  WORK_ORDER_STATUS_LABELS,
} from "@townkeep/domain/enums.js";
import { formatPosition, hasPosition } from "@townkeep/domain/geo.js";
import { getIssueCategoryLabel } from "@townkeep/domain/issueConversion.js";

const POSITION_TIP =
  "Latitude and longitude in one or two columns, map grid coordinates, or shapes from a GIS.";

/**
 * The wording of each kind of import. `listRoute` holds the navigation arguments of its list, and
 * `listFacts(record, format)` returns the values to show under a previewed record's title.
 * A kind that can keep other columns says where in `keptPlace`.
 */
export const IMPORT_KINDS = {
  assets: {
    title: "Import assets",
    nouns: ["asset", "assets"],
    listLabel: "View assets",
    listRoute: ["Assets"],
    keptPlace: "as fields of the class",
    tips: [
      {
        icon: "text-outline",
        title: "A name or a tag for each asset",
        subtitle:
          "Class, condition and install year are optional. Other columns can become fields of the class.",
      },
      { icon: "location-outline", title: "A position", subtitle: POSITION_TIP },
      {
        icon: "sync-outline",
        title: "Tags, to update assets later",
        subtitle:
          "A row updates the asset that has its tag. Empty cells erase nothing.",
      },
    ],
    getTitle: ({ name }) => name,
    listFacts: (asset) => [
      asset.tag && `Tag ${asset.tag}`,
      asset.class ?? ASSET_TYPE_LABELS[asset.type],
      CONDITION_LABELS[asset.condition],
      asset.installYear && `Installed ${asset.installYear}`,
      formatPosition(asset),
      asset.address,
      asset.archived && "Archived",
      asset.notes,
    ],
  },
  equipment: {
    title: "Import equipment",
    nouns: ["item", "items"],
    listLabel: "View equipment",
    listRoute: ["Equipment"],
    tips: [
      {
        icon: "text-outline",
        title: "A name or an identifier for each item",
        subtitle: "Type, hourly rate, cost code and status are optional.",
      },
      {
        icon: "sync-outline",
        title: "Identifiers, to update items later",
        subtitle:
          "A row updates the item that has its identifier. Empty cells erase nothing.",
      },
    ],
    getTitle: ({ name }) => name,
    listFacts: (item, { formatRate }) => [
      item.identifier,
      item.type,
      item.hourlyRate ? formatRate(item.hourlyRate) : "No rate set",
      EQUIPMENT_STATUS_LABELS[item.status],
    ],
  },
  members: {
    title: "Import staff",
    nouns: ["person", "people"],
    listLabel: "View staff",
    listRoute: ["Staff"],
    tips: [
      {
        icon: "text-outline",
        title: "A name for each person",
        subtitle:
          "Phone and job title are optional. Administrators can also import roles and hourly rates.",
      },
      {
        icon: "sync-outline",
        title: "Employee IDs or e-mail, to update people later",
        subtitle:
          "A row updates the person who has its ID or address. Importing sends no invites.",
      },
    ],
    getTitle: ({ name }) => name,
    listFacts: (member, { formatRate }) => [
      ROLE_LABELS[member.role],
      member.hourlyRate ? formatRate(member.hourlyRate) : "No rate set",
      !member.active && "Deactivated",
      member.employeeId && `ID ${member.employeeId}`,
      member.jobTitle,
      member.email,
      member.phone,
    ],
  },
  issues: {
    title: "Import resident reports",
    nouns: ["report", "reports"],
    listLabel: "View inbox",
    listRoute: ["Tabs", { screen: "Inbox" }],
    tips: [
      {
        icon: "text-outline",
        title: "A description or a category for each report",
        subtitle: "Closed reports are left out.",
      },
      {
        icon: "location-outline",
        title: "An address or a position",
        subtitle: POSITION_TIP,
      },
      {
        icon: "sync-outline",
        title: "References, to update reports later",
        subtitle:
          "A row updates the report that has its reference. Empty cells erase nothing.",
      },
    ],
    getTitle: getIssueCategoryLabel,
    listFacts: (issue, { formatDateTime }) => [
      issue.externalId,
      issue.submittedAt && formatDateTime(issue.submittedAt),
      hasPosition(issue) && formatPosition(issue),
      issue.address,
      issue.text,
    ],
  },
  workOrders: {
    title: "Import work orders",
    nouns: ["work order", "work orders"],
    listLabel: "View work orders",
    listRoute: ["Tabs", { screen: "WorkOrders" }],
    keptPlace: "in the description",
    tips: [
      {
        icon: "text-outline",
        title: "One row for each job, open or past",
        subtitle:
          "A title, work type, description or old number is enough. Nobody is notified.",
      },
      {
        icon: "cash-outline",
        title: "Dates, hours and cost totals",
        subtitle:
          "They count in reports and in assets' lifetime cost, but not in timesheets, stock, claims or invoices.",
      },
      {
        icon: "cube-outline",
        title: "Asset tags and names",
        subtitle:
          "Import your assets and staff first, so that the orders link to them.",
      },
    ],
    getTitle: ({ title }) => title,
    listFacts: (order, { formatDate, formatMoney }) => [
      order.externalId,
      WORK_ORDER_STATUS_LABELS[order.status],
      order.createdAt && `Created ${formatDate(order.createdAt)}`,
      order.finishedAt && `Finished ${formatDate(order.finishedAt)}`,
      order.totalCost && formatMoney(order.totalCost),
      order.address,
      order.assignees,
      order.description,
    ],
  },
  districts: {
    title: "Import districts",
    nouns: ["district", "districts"],
    listLabel: "View districts",
    listRoute: ["Districts"],
    tips: [
      {
        icon: "map-outline",
        title: "An area and a name for each district",
        subtitle:
          "Export the layer from your GIS. Rows of one name become one district.",
      },
      {
        icon: "sync-outline",
        title: "All districts in one file",
        subtitle:
          "It replaces the ones that you have, and past work orders follow it.",
      },
    ],
    getTitle: ({ name }) => name,
    listFacts: () => [],
  },
  stockItems: {
    title: "Import materials",
    nouns: ["material", "materials"],
    listLabel: "View materials",
    listRoute: ["StockItems"],
    tips: [
      {
        icon: "text-outline",
        title: "A name and a unit cost for each material",
        subtitle:
          "Unit and reorder level are optional. Count what is on hand afterwards.",
      },
      {
        icon: "sync-outline",
        title: "The same names, to update prices later",
        subtitle:
          "A row updates the material that has its name. Earlier work keeps its price.",
      },
    ],
    getTitle: ({ name }) => name,
    listFacts: (item, { formatUnitPrice }) => [
      `${formatUnitPrice(item.unitCost)} / ${item.unit}`,
      item.reorderLevel && `Reorder at ${item.reorderLevel}`,
      item.archived && "Archived",
    ],
  },
};
