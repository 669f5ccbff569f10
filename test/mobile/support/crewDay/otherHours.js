/** Hours that need no order must arrive once each, as last corrected. */
import { randomUUID } from "node:crypto";

import { addDays } from "@townkeep/domain/calendar.js";
import {
  queueOtherHours,
  queueOtherHoursDeletion,
  queueOtherHoursEdit,
} from "@townkeep/mobile/src/utils/otherHours";
import pull from "lodash/pull";
import sortBy from "lodash/sortBy";

function generateValues({ choose, hoursDate }) {
  return {
    code: choose(["yard", "standby", "sick"]),
    date: hoursDate,
    hours: choose([0.5, 4, 8]),
    overtime: choose([false, true]),
  };
}

async function enterHours(day) {
  const record = { id: randomUUID(), ...generateValues(day) };
  const runtime = {
    ...day.device.runtime,
    services: { createId: () => record.id },
  };
  await queueOtherHours(runtime, [day.worker.member], record);
  day.expected.otherHours.push(record);
}

async function correctHours(day) {
  const record = day.choose(day.expected.otherHours);
  if (!record) return;
  const values = generateValues(day);
  await queueOtherHoursEdit(day.device.runtime, record, values);
  Object.assign(record, values);
}

async function deleteHours({ choose, device, expected }) {
  const record = choose(expected.otherHours);
  if (!record) return;
  await queueOtherHoursDeletion(device.runtime, record);
  pull(expected.otherHours, record);
}

let dayCount = 0;

export const otherHours = {
  // The days share one worker, so each has a date of its own.
  setUp(day) {
    dayCount += 1;
    day.hoursDate = addDays("2020-01-01", dayCount);
    day.expected.otherHours = [];
  },
  actions: [
    [2, enterHours],
    [2, correctHours],
    [1, deleteHours],
  ],
  async verify({ worker, hoursDate, expected }) {
    const stored = await worker.get("/timesheets/entries", {
      from: hoursDate,
      to: hoursDate,
    });
    expect(sortBy(stored.otherHours, "id")).toMatchObject(
      sortBy(expected.otherHours, "id"),
    );
  },
};
