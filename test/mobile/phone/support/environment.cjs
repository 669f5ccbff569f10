const sharp = require("sharp");

const ServerSideEnvironment = require("../../support/environment.cjs");

/** Also offers the finance factories, and stand-ins for a phone's image and multipart encoders. */
module.exports = class PhoneEnvironment extends ServerSideEnvironment {
  async setup() {
    await super.setup();
    Object.assign(
      this.global.serverSide,
      require("../../../support/financeFactories.js"),
      require("../../../support/stockFactories.js"),
      { sharp, NodeFormData: FormData },
    );
  }
};
