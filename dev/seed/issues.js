import { CATEGORY_LABELS } from "@townkeep/domain/enums.js";
import { createIssueSchema } from "@townkeep/domain/schemas/issues.js";
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { createIssue } from "@townkeep/server/src/operations/issues/issues.js";
import { uploadPhoto } from "@townkeep/server/src/operations/media.js";
import {
  convertIssue,
  rejectIssue,
} from "@townkeep/server/src/operations/issues/triage.js";

import { POTHOLE_REPORT_TEXTS, REPORT_TEXTS, REPORTERS } from "./catalog.js";
import { getStreetLocation, PARKS, STREETS, toPosition } from "./geography.js";
import { SAMPLE_PAIRING } from "./pairings.js";
import { drawSamplePhoto } from "./photos.js";

async function seedIssue(town, { hasPhoto, ...fields }) {
  const { context, admin, random, choose } = town;
  const resident = { id: null, orgId: admin.orgId };
  const upload =
    hasPhoto &&
    (await uploadPhoto(context, resident, {
      source: await drawSamplePhoto(fields.category, random),
    }));
  const input = createIssueSchema.parse({
    ...fields,
    reporterContact: choose(REPORTERS),
    photoKeys: upload ? [upload.record.key] : [],
    submittedAt: addMilliseconds(
      town.now,
      -Math.round(random() * 70 * HOUR_MS),
    ),
  });
  // Open311 takes only our four categories, so the others stand for imported reports.
  const pairingId =
    input.category in CATEGORY_LABELS ? SAMPLE_PAIRING.id : null;
  return createIssue(context, resident, { ...input, pairingId }).record;
}

function chooseLocation({ random, choose }, category) {
  if (category !== "common_space")
    return getStreetLocation(choose(STREETS), random());
  const { name, center, size } = choose(PARKS);
  return {
    ...toPosition(
      center.map(
        (meters, axis) => meters + (random() - 0.5) * size[axis] * 0.4,
      ),
    ),
    address: name,
  };
}

/** A call without a pin, rejected weeks ago, which only the history of the place brings back. */
function seedEarlierCall(town, { address }) {
  const { context, supervisor } = town;
  town.setDaysAgo(45);
  const { record } = createIssue(
    context,
    supervisor,
    createIssueSchema.parse({
      category: "road",
      channel: "phone",
      text: "The road is cracking and sinking outside the bakery.",
      address,
    }),
  );
  town.setDaysAgo(43);
  rejectIssue(context, supervisor, record.id, {
    reason: "Looked at it. The cracks are only in the surface.",
    otherIssueIds: [],
  });
  town.setTime(town.now);
}

/** A busy inbox, with one pothole reported many times, and a report in each other state. */
export async function seedIssues(town) {
  const { context, supervisor, crew, random } = town;
  town.setTime(town.now);

  for (const [category, texts] of Object.entries(REPORT_TEXTS)) {
    for (const [index, text] of texts.entries()) {
      await seedIssue(town, {
        category,
        text,
        ...chooseLocation(town, category),
        hasPhoto:
          index !== 1 && ["lighting", "common_space"].includes(category),
      });
    }
  }

  const potholes = [];
  for (const [index, text] of POTHOLE_REPORT_TEXTS.entries()) {
    const location = getStreetLocation(STREETS[0], 0.565 + random() * 0.008);
    potholes.push(
      await seedIssue(town, {
        category: "Pothole",
        text,
        ...location,
        hasPhoto: index % 2 === 0,
      }),
    );
  }
  convertIssue(context, supervisor, potholes[0].id, {
    title: "Patch pothole outside the bakery",
    priority: "urgent",
    dueDate: town.today,
    assigneeIds: crew.slice(0, 3).map(({ id }) => id),
    otherIssueIds: [potholes[1].id],
  });

  const hedge = await seedIssue(town, {
    category: "other",
    text: "My neighbor's hedge is too tall.",
    address: "31 Orchard Lane",
  });
  rejectIssue(context, supervisor, hedge.id, {
    reason: "This is on private property.",
    otherIssueIds: [],
  });
  seedEarlierCall(town, potholes[0]);
}
