const { hasFirebase } = require("./native/firebase-files");

const UNLINKED = { platforms: { ios: null, android: null } };

// Firebase's pods fail to install without its config plugins, which need the Google services files.
module.exports = {
  dependencies:
    hasFirebase ?
      {}
    : {
        "@react-native-firebase/app": UNLINKED,
        "@react-native-firebase/crashlytics": UNLINKED,
      },
};
