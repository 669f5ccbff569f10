/**
 * Hashes each distinct password once, because the tests create thousands of accounts.
 * Sign-in still verifies a real hash. This must be loaded before the server.
 */
const argon2 = require("@node-rs/argon2");
const memoize = require("lodash/memoize");

argon2.hash = memoize(argon2.hash);
