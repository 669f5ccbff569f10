import { addDays } from "@townkeep/domain/calendar.js";
import { createAssetClassSchema } from "@townkeep/domain/schemas/assetClasses.js";
import { createAssetSchema } from "@townkeep/domain/schemas/assets.js";
import { createAssetClass } from "@townkeep/server/src/operations/assets/assetClasses.js";
import {
  createAsset,
  patchAsset,
} from "@townkeep/server/src/operations/assets/assets.js";
import { createConditionRating } from "@townkeep/server/src/operations/assets/conditionRatings.js";
import clamp from "lodash/clamp.js";
import mapValues from "lodash/mapValues.js";
import seedrandom from "seedrandom";

import { getStreetLocation, PARKS, STREETS, toPosition } from "./geography.js";

// prettier-ignore
const SIGN_CODES = { Stop: "R1-1", Yield: "R1-2", "Speed limit": "R2-1", "No parking": "R7-1", "Pedestrian crossing": "W11-2" };
const PLAY_EQUIPMENT = ["swings", "slide", "climber", "seesaw"];
const CONDITIONS_BY_WEAR = [
  "excellent",
  "good",
  "good",
  "fair",
  "poor",
  "critical",
];

// prettier-ignore
const CLASSES = {
  sign: {
    name: "Sign", type: "other", lifeYears: 15, replacementCost: 185,
    fields: [
      { key: "legend", label: "Legend", kind: "choice", choices: Object.keys(SIGN_CODES) },
      { key: "code", label: "MUTCD code", kind: "text" },
      { key: "post", label: "Post", kind: "choice", choices: ["U-channel", "Square tube", "Wood"] },
      { key: "height", label: "Mounting height (ft)", kind: "number" },
    ],
  },
  hydrant: {
    name: "Hydrant", type: "other", lifeYears: 50, replacementCost: 6400,
    fields: [
      { key: "make", label: "Make", kind: "choice", choices: ["Mueller", "Kennedy", "Clow", "Waterous"] },
      { key: "main", label: "Main size (in)", kind: "number" },
      { key: "flow", label: "Flow (gpm)", kind: "number" },
      { key: "flow_tested", label: "Last flow test", kind: "date" },
    ],
  },
  playground: {
    name: "Playground equipment", type: "common_space", lifeYears: 18, replacementCost: 7800,
    fields: [
      { key: "ages", label: "Age group", kind: "choice", choices: ["2 to 5", "5 to 12"] },
      { key: "surface", label: "Surface", kind: "choice", choices: ["Wood fiber", "Poured rubber", "Pea gravel"] },
      { key: "fall_height", label: "Fall height (ft)", kind: "number" },
    ],
  },
  streetlight: {
    name: "Streetlight", type: "lighting", lifeYears: 30, replacementCost: 3200,
    fields: [
      { key: "lamp", label: "Lamp", kind: "choice", choices: ["LED", "High-pressure sodium"] },
      { key: "pole", label: "Pole", kind: "choice", choices: ["Aluminum", "Steel", "Wood"] },
    ],
  },
};

function listSigns({ choose }) {
  return STREETS.flatMap((street) =>
    [0.03, 0.35, 0.66, 0.97].map((fraction) => {
      const location = getStreetLocation(street, fraction);
      const legend = choose(Object.keys(SIGN_CODES));
      return {
        ...location,
        name: `${legend} sign, ${street.name}`,
        attributes: {
          legend,
          code: SIGN_CODES[legend],
          height: choose([7, 7, 7.5]),
        },
      };
    }),
  ).map((sign, index) => ({ ...sign, tag: `SG-${2001 + index}` }));
}

function listHydrants({ choose, random, today }) {
  return STREETS.flatMap((street) =>
    [0.17, 0.5, 0.83].map((fraction, index) => {
      const main = street.isMajor ? 12 : choose([6, 8]);
      return {
        ...getStreetLocation(street, fraction),
        name: `${street.name} hydrant ${index + 1}`,
        attributes: {
          main,
          flow: main * choose([110, 120, 135, 150]),
          flow_tested: addDays(today, -400 - Math.floor(random() * 900)),
        },
      };
    }),
  ).map((hydrant, index) => ({ ...hydrant, tag: `HY-${301 + index}` }));
}

function listPlayEquipment({ choose }) {
  return PARKS.slice(1, 4)
    .flatMap(({ name, center: [east, north] }) =>
      PLAY_EQUIPMENT.map((kind, index) => ({
        ...toPosition([east + 25 + index * 12, north - 30]),
        name: `${name} ${kind}`,
        address: name,
        attributes: { fall_height: choose([4, 6, 8]) },
      })),
    )
    .map((item, index) => ({ ...item, tag: `PG-${11 + index}` }));
}

/** Adds the classes and their rated assets, and gives the existing lights theirs. Returns the classes by key. */
export function seedAssetRegister({
  context,
  supervisor,
  crew,
  assets,
  today,
}) {
  // Its own generator, so that the rest of the town does not depend on the size of the register.
  const random = seedrandom("Asset register");
  const choose = (values) => values[Math.floor(random() * values.length)];
  const assetClasses = mapValues(
    CLASSES,
    (input) =>
      createAssetClass(context, supervisor, createAssetClassSchema.parse(input))
        .record,
  );

  function seedAsset(assetClass, { id, ...fields }) {
    const wear = random() * 1.1;
    const choices = assetClass.fields
      .filter(({ kind }) => kind === "choice")
      .map((field) => [field.key, choose(field.choices)]);
    const input = {
      ...fields,
      classId: assetClass.id,
      attributes: { ...Object.fromEntries(choices), ...fields.attributes },
      installYear:
        Number(today.slice(0, 4)) - 2 - Math.floor(wear * assetClass.lifeYears),
    };
    const asset = id
      ? patchAsset(context, supervisor, id, input)
      : createAsset(context, supervisor, createAssetSchema.parse(input)).record;
    const wearIndex = Math.floor(wear * 4 + random() * 1.2);
    createConditionRating(context, choose(crew), {
      assetId: asset.id,
      condition:
        CONDITIONS_BY_WEAR[clamp(wearIndex, CONDITIONS_BY_WEAR.length - 1)],
    });
  }

  const tools = { choose, random, today };
  const assetsByClassKey = {
    sign: listSigns(tools),
    hydrant: listHydrants(tools),
    playground: listPlayEquipment(tools),
    streetlight: assets
      .filter(({ type }) => type === "lighting")
      .map(({ id }) => ({ id })),
  };
  for (const [key, classAssets] of Object.entries(assetsByClassKey))
    for (const asset of classAssets) seedAsset(assetClasses[key], asset);
  return assetClasses;
}
