import memoize from "lodash/memoize.js";
import moment from "moment-timezone/moment-timezone-utils.js";

/** The offsets of the IANA zone `name` in Moment Timezone's packed format, for `moment.tz.add`. */
export const packTimeZone = memoize((name) =>
  moment.tz.pack(moment.tz.zone(name)),
);
