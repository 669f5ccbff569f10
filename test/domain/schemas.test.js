import assert from "node:assert/strict";
import { test } from "node:test";

import { createEquipmentSchema } from "@townkeep/domain/schemas/equipment.js";
import {
  dateSchema,
  timestampSchema,
} from "@townkeep/domain/schemas/fields.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { patchWorkOrderSchema } from "@townkeep/domain/schemas/workOrders.js";
import { splitSpan } from "@townkeep/domain/timeSpans.js";

const parseRate = (hourlyRate) =>
  parseInput(createEquipmentSchema, { name: "Truck", hourlyRate }).hourlyRate;

test("a rate typed with a decimal comma is read as a decimal", () => {
  assert.equal(parseRate("12,50"), 12.5);
});

test("an ambiguous comma is refused with both readings", () => {
  assert.throws(() => parseRate("1,250"), /1250 or 1\.250/);
});

test("a rate with five decimals is refused", () => {
  assert.throws(() => parseRate(1.00001), {
    fields: { hourlyRate: "Use at most 4 decimals." },
  });
});

test("a patch gains no defaults for the fields that it omits", () => {
  assert.deepEqual(parseInput(patchWorkOrderSchema, { title: " New title " }), {
    title: "New title",
  });
});

test("a timestamp with an offset is converted to UTC", () => {
  assert.equal(
    timestampSchema.parse("2026-01-12T08:00:00-05:00"),
    "2026-01-12T13:00:00.000Z",
  );
});

test("a timestamp without an offset is refused", () => {
  assert.equal(timestampSchema.safeParse("2026-01-12T08:00:00").success, false);
});

test("a date that does not exist is refused", () => {
  assert.equal(dateSchema.safeParse("2027-02-29").success, false);
});

test("a 20-hour shift splits into 16 and 4 hours", () => {
  assert.deepEqual(
    splitSpan({
      start: "2026-01-12T00:00:00.000Z",
      end: "2026-01-12T20:00:00.000Z",
    }),
    [
      { start: "2026-01-12T00:00:00.000Z", end: "2026-01-12T16:00:00.000Z" },
      { start: "2026-01-12T16:00:00.000Z", end: "2026-01-12T20:00:00.000Z" },
    ],
  );
});
