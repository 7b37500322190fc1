// expo-notifications asks for Apple's push entitlement, which local alarms do not need and a free
// developer account cannot sign. A plugin listed earlier runs later, so this one comes before it.
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
