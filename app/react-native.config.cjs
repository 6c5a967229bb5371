const { existsSync } = require('node:fs');
const path = require('node:path');

const hasFirebasePlist = existsSync(path.join(__dirname, 'ios', 'GoogleService-Info.plist'));

module.exports = {
  // Crashlytics' symbol upload phase fails an iOS build that has no Firebase project.
  dependencies: hasFirebasePlist
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
