const createAppConfig = require("@townkeep/mobile/app.config");

module.exports = createAppConfig;
