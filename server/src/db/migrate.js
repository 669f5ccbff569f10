import { readdirSync, readFileSync } from "node:fs";

const MIGRATIONS_DIRECTORY = new URL("./migrations/", import.meta.url);

/** Applies each numbered SQL file above the database's `user_version`, one transaction per file. */
export function migrateDatabase(db) {
  const currentVersion = db.pragma("user_version", { simple: true });
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY).sort()) {
    const version = Number.parseInt(fileName, 10);
    if (version <= currentVersion) continue;
    db.transaction(() => {
      db.exec(readFileSync(new URL(fileName, MIGRATIONS_DIRECTORY), "utf8"));
      db.pragma(`user_version = ${version}`);
    }).immediate();
  }
}
