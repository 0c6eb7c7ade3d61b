const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always requests the push entitlement, which local notifications do not need.
 * List this plugin before it, since mods run in reverse order.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
