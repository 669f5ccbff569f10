import { ApiError } from "@townkeep/domain/errors.js";
import memoize from "lodash/memoize.js";
import { workerData } from "piscina";

import { openDatabase } from "../db/openDatabase.js";

const getConnection = memoize((writable) =>
  openDatabase(workerData.databasePath, { readonly: !writable }),
);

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
