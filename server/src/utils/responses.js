/** Sends the result of `createOnce`: 201 the first time, 200 for a replay. */
export function sendCreateResult(
  res,
  { record, created },
  presentRecord = (value) => value,
) {
  res.status(created ? 201 : 200).json(presentRecord(record));
}
