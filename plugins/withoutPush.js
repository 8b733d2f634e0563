const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications adds Apple's push entitlement, and Selge receives no pushes. List this plugin
 * first: mods run in reverse order.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
