const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for Apple's push entitlement, which local notifications do not need. */
module.exports = function withLocalNotificationsOnly(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
