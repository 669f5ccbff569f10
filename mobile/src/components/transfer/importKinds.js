import {
  ASSET_TYPE_LABELS,
  EQUIPMENT_STATUS_LABELS,
  ROLE_LABELS,
} from "@townkeep/domain/enums.js";
import { formatPosition, hasPosition } from "@townkeep/domain/geo.js";
import { getIssueCategoryLabel } from "@townkeep/domain/issueConversion.js";

const POSITION_TIP =
  "Latitude and longitude in one or two columns, map grid coordinates, or shapes from a GIS.";

/**
 * The wording of each kind of import. `listRoute` holds the navigation arguments of its list, and
 * `listFacts(record, format)` returns the values to show under a previewed record's title.
 */
export const IMPORT_KINDS = {
  assets: {
    title: "Import assets",
    nouns: ["asset", "assets"],
    listLabel: "View assets",
    listRoute: ["Assets"],
    tips: [
      {
        icon: "text-outline",
        title: "A name or a tag for each asset",
        subtitle: "Type, address and notes are optional.",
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
      ASSET_TYPE_LABELS[asset.type],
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
        subtitle: "Type, hourly rate and status are optional.",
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
          "E-mail and phone are optional. Administrators can also import roles and hourly rates.",
      },
      {
        icon: "sync-outline",
        title: "E-mail addresses, to update people later",
        subtitle:
          "A row updates the person who has its address. Importing sends no invites.",
      },
    ],
    getTitle: ({ name }) => name,
    listFacts: (member, { formatRate }) => [
      ROLE_LABELS[member.role],
      member.hourlyRate ? formatRate(member.hourlyRate) : "No rate set",
      !member.active && "Deactivated",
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
        subtitle: "Reports that have a closing date are left out.",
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
};
