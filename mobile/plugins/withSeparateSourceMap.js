const { withXcodeProject } = require("expo/config-plugins");

/**
 * Given a source map to write, hermesc leaves its debug tables, a fifth of the bytecode, out of the app.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty(
      "SOURCEMAP_FILE",
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      "Release",
    );
    return mod;
  });
