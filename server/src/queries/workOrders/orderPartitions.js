/**
 * A partition is the orders whose sort key is the same up to the due date. Its name is that prefix of the key:
 * 0 for unfinished or 1 for finished, followed in priority_key by 0 for urgent to 3 for low.
 */

export const UNFINISHED_PARTITION = "0";
export const FINISHED_PARTITION = "1";
/** Takes the place of the due date in the key of an order that has none. */
export const UNDATED_KEY = "9";
/** Sorts after every character of a key. */
export const KEY_END = "~";

const PARTITIONS_BY_SORT = {
  priority: ["00", "01", "02", "03", "10", "11", "12", "13"],
  dueDate: [UNFINISHED_PARTITION, FINISHED_PARTITION],
};

export function isFinishedPartition(partition) {
  return partition.startsWith(FINISHED_PARTITION);
}

/** The partitions that can hold orders of the query, in the order of its sort, from that of `cursorKey` on. */
export function listPartitions(
  { sort, isUnfinishedOnly, isFinishedOnly },
  cursorKey = "",
) {
  return PARTITIONS_BY_SORT[sort]
    .filter((partition) =>
      isFinishedPartition(partition) ? !isUnfinishedOnly : !isFinishedOnly,
    )
    .filter((partition) => `${partition}${KEY_END}` > cursorKey);
}

/** The search tag of the order with `priorityKey`. FINISHED_PARTITION is left out, since nearly every order would have it. */
export function buildOrderPartitionTag(priorityKey) {
  const partition = priorityKey.slice(0, 2);
  return [
    "partition",
    isFinishedPartition(partition)
      ? [partition]
      : [UNFINISHED_PARTITION, partition],
  ];
}

/** The search tag that matches the orders of `partition`. */
export function buildPartitionTag(partition) {
  return [
    "partition",
    partition === FINISHED_PARTITION
      ? PARTITIONS_BY_SORT.priority.filter(isFinishedPartition)
      : [partition],
  ];
}
