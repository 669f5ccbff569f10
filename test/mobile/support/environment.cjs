const { TestEnvironment } = require("jest-environment-node");

require("../../support/reusePasswordHashes.cjs");

/**
 * Loads the server outside Jest's module sandbox, where its ES modules and native addons run
 * unchanged, and offers it to tests as `globalThis.serverSide`.
 */
module.exports = class ServerSideEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.serverSide = {
      ...require("../../../dev/standIns/inMemoryServer.js"),
      ...require("../../support/testServer.js"),
      ...require("../../support/inMemoryTestServer.js"),
      ...require("../../support/factories.js"),
      ...require("../../support/commentFactories.js"),
      ...require("../../support/districtFactories.js"),
      ...require("../../support/projectFactories.js"),
      ...require("../../support/bulkRecords.js"),
      ...require("../../support/imports.js"),
      ...require("../../support/waitUntil.js"),
      ...require("../../support/signIn.js"),
      ...require("../../../server/src/backups/applyRestore.js"),
    };
  }
};
