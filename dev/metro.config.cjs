const createMetroConfig = require("@townkeep/mobile/createMetroConfig");

module.exports = createMetroConfig(__dirname);
