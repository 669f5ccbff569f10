import assert from "node:assert/strict";
import { test } from "node:test";

import {
  chooseCurrentRound,
  describeRound,
} from "@townkeep/domain/scheduleRounds.js";

const buildRound = (doneCount) => ({
  orderCount: 900,
  doneCount,
  failedCount: 14,
});

test("an unfinished past round is current until work on the next begins", () => {
  const pastRound = buildRound(612);
  const startedRound = buildRound(1);
  assert.equal(chooseCurrentRound(pastRound, buildRound(0)), pastRound);
  assert.equal(chooseCurrentRound(pastRound, startedRound), startedRound);
});

test("a finished round gives way to the next", () => {
  const nextRound = buildRound(0);
  assert.equal(chooseCurrentRound(buildRound(900), nextRound), nextRound);
});

test("a round's description counts its failures", () => {
  assert.equal(describeRound(buildRound(612)), "612 of 900 done, 14 failed");
});
