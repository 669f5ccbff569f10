/** A field worker's hours in the pay periods around today, which the device keeps. */
export const OWN_HOURS_KEY = ["ownHours"];

export function getOwnHoursQuery(api) {
  return { queryKey: OWN_HOURS_KEY, queryFn: () => api.getOwnHours() };
}

/** Creates the `cacheRecord` of the record type that is listed in `listName`. A deletion has no record. */
export function createHoursCacher(listName) {
  return (queryClient, record, item) => {
    const ownHours = queryClient.getQueryData(OWN_HOURS_KEY);
    if (!ownHours || item.action === "attachPhoto") return;

    const cached = ownHours[listName].find(({ id }) => id === item.recordId);
    const { workOrderNumber, workOrderTitle } = { ...cached, ...item.preview };
    // A log entry's reply has no date, so the screen derives one until the next fetch.
    const accepted = {
      ...cached,
      date: undefined,
      workOrderNumber,
      workOrderTitle,
      ...record,
    };
    const isListed =
      record && !record.deleted && accepted.memberId === ownHours.memberId;
    if (!cached && !isListed) return;

    // A response to a request that started before the write would undo it.
    queryClient.cancelQueries({ queryKey: OWN_HOURS_KEY });
    const others = ownHours[listName].filter((other) => other !== cached);
    queryClient.setQueryData(OWN_HOURS_KEY, {
      ...ownHours,
      [listName]: isListed ? [...others, accepted] : others,
    });
  };
}
