import { createAssetSchema } from "@townkeep/domain/schemas/assets.js";
import { createEquipmentSchema } from "@townkeep/domain/schemas/equipment.js";
import { createMemberSchema } from "@townkeep/domain/schemas/members.js";
import { createAccount } from "@townkeep/server/src/operations/accounts/accounts.js";
import { createAsset } from "@townkeep/server/src/operations/assets/assets.js";
import { createEquipment } from "@townkeep/server/src/operations/equipment.js";
import { acceptInvite } from "@townkeep/server/src/operations/accounts/invites.js";
import { createMember } from "@townkeep/server/src/operations/accounts/members.js";
import { issueCode } from "@townkeep/server/src/operations/accounts/oneTimeCodes.js";
import {
  createOrganization,
  patchOrganization,
} from "@townkeep/server/src/operations/accounts/organizations.js";
import { findMemberByAccount } from "@townkeep/server/src/queries/accounts/members.js";

import { EQUIPMENT, STAFF } from "./catalog.js";
import { getStreetLocation, PARKS, STREETS, toPosition } from "./geography.js";
import { SAMPLE_LOGINS } from "./logins.js";

export const SAMPLE_TIME_ZONE = "America/New_York";

const LIGHTS_PER_STREET = 7;

function listAssetInputs() {
  const roads = STREETS.map((street, index) => ({
    ...getStreetLocation(street, 0.57),
    name: street.name,
    type: "road_segment",
    tag: `RD-${101 + index}`,
  }));
  const parks = PARKS.map(({ name, center }, index) => ({
    ...toPosition(center),
    name,
    type: "common_space",
    tag: `PK-0${index + 1}`,
    notes: "The gate key is on the yard's key board.",
  }));
  const lights = STREETS.flatMap((street, streetIndex) =>
    Array.from({ length: LIGHTS_PER_STREET }, (unused, index) => ({
      ...getStreetLocation(street, (index + 0.4) / LIGHTS_PER_STREET),
      name: `${street.name} light ${index + 1}`,
      type: "lighting",
      tag: `SL-${1001 + streetIndex * LIGHTS_PER_STREET + index}`,
    })),
  );
  const others = [
    {
      ...getStreetLocation(STREETS[2], 0.3),
      name: "Public works yard",
      type: "other",
    },
    {
      ...getStreetLocation(STREETS[14], 0.2),
      name: "Old footbridge",
      type: "other",
      notes: "Taken down after the flood.",
      archived: true,
    },
  ];
  return [...roads, ...parks, ...lights, ...others];
}

/** Creates the organization and returns `{ admin, supervisor, crew, equipment, assets }`. */
export function seedOrganization(context, passwordHash) {
  const accountId = createAccount(context, {
    ...SAMPLE_LOGINS.admin,
    passwordHash,
  });
  createOrganization(context, accountId, {
    name: "Alder Falls Public Works",
    currency: "USD",
    taxRatePct: 6.25,
    timeZone: SAMPLE_TIME_ZONE,
    hourlyRate: 48,
  });
  const admin = findMemberByAccount(context.db, accountId);
  patchOrganization(context, admin, {
    address: "14 Depot Road\nAlder Falls, MA 01399",
    onCallEmail: "oncall@alderfalls.example",
    fieldCanCreateOrders: true,
    fieldCanUseAssets: true,
    paymentInstructions:
      "Pay by check to Town of Alder Falls within 30 days. Quote the invoice number.",
    nextInvoiceNo: 1041,
  });

  const members = STAFF.map(
    (input) =>
      createMember(context, admin, createMemberSchema.parse(input)).record,
  );
  const [supervisor, ...crew] = members.filter((member) => member.active);
  for (const member of [supervisor, crew[0]]) {
    acceptInvite(context, {
      code: issueCode(context, "invite", member.id).code,
      passwordHash,
    });
  }

  return {
    admin,
    supervisor,
    crew,
    equipment: EQUIPMENT.map(
      (input) =>
        createEquipment(context, admin, createEquipmentSchema.parse(input))
          .record,
    ),
    assets: listAssetInputs().map(
      (input) =>
        createAsset(context, admin, createAssetSchema.parse(input)).record,
    ),
  };
}
