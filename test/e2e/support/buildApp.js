import path from "node:path";

import { buildWebApp } from "../../../scripts/buildWebApp.js";
import { REPOSITORY_ROOT } from "../../../scripts/expoCli.js";

/** Builds the dev entry, which is the real app with the drawn map. E2E_SKIP_BUILD reuses the last build. */
export default async function buildApp() {
  if (!process.env.E2E_SKIP_BUILD)
    await buildWebApp({ project: "dev", outputName: "e2e" });
  process.env.E2E_APP_DIRECTORY = path.join(REPOSITORY_ROOT, "dist", "e2e");
}
