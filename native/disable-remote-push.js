const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

function disableMessagingRegistration(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(
      application,
      "firebase_messaging_auto_init_enabled",
      "false"
    );
    return modConfig;
  });
}

/** expo-notifications sets up remote push on both platforms, but reminders are local. */
function disableRemotePush(config) {
  return disableMessagingRegistration(removePushEntitlement(config));
}

module.exports = disableRemotePush;
