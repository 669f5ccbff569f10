import { ApiError } from "@townkeep/domain/errors.js";
import memoize from "lodash/memoize.js";
import { workerData } from "piscina";

import { openDatabase } from "../db/openDatabase.js";

// Tasks mostly scan, which gains little from a cache. This also bounds the memory of each sort.
const PAGE_CACHE_KIB = 4096;

const getConnection = memoize((writable) => {
  const db = openDatabase(workerData.databasePath, { readonly: !writable });
  db.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  return db;
});

export default async function executeTask({ moduleUrl, input, writable }) {
  const { default: task } = await import(moduleUrl);
  try {
    return { result: await task(getConnection(writable), input) };
  } catch (error) {
    // Structured cloning drops an error's own properties, so they cross threads as plain data.
    if (!(error instanceof ApiError))
      throw new Error(`Task ${moduleUrl} failed: ${error.stack}`);
    return {
      apiError: {
        code: error.code,
        message: error.message,
        fields: error.fields,
      },
    };
  }
}
