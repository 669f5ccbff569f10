import { randomInt, randomUUID } from "node:crypto";

// A UUID's first group has eight hexadecimal digits. So has every number near this range.
const MIN_START = 0x1000_0000;
const MAX_START = 0x7000_0000;
const GROUP_LENGTH = 8;

/** Returns `createId()`, whose random UUIDs ascend, so that they fill an index in one place instead of all over. */
export function createIdSequence() {
  let firstGroup = randomInt(MIN_START, MAX_START);
  return () => {
    firstGroup += 1;
    return firstGroup.toString(16) + randomUUID().slice(GROUP_LENGTH);
  };
}
