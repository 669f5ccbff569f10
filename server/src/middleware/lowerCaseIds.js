const PATH_UUID = /\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

/** Ids are stored in lower case, and some platforms write UUIDs in upper case. */
export function lowerCaseIds(req, res, next) {
  req.url = req.url.replace(PATH_UUID, (id) => id.toLowerCase());
  next();
}
