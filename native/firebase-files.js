const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST;
const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;

// With one file set, prebuilding the other platform fails and names the missing file.
const hasFirebase = Boolean(iosFirebaseFile || androidFirebaseFile);

module.exports = { androidFirebaseFile, hasFirebase, iosFirebaseFile };
