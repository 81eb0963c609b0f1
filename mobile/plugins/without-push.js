const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications asks for the push entitlement, which timers do not need. Plugins run in
 * reverse order, so this one is listed first.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
