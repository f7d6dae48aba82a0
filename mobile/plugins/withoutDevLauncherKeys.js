const { withInfoPlist } = require("expo/config-plugins");

/**
 * expo-dev-client asks for the local network in every project. A release has no use for it.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSLocalNetworkUsageDescription;
    delete mod.modResults.NSBonjourServices;
    return mod;
  });
