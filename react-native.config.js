const { existsSync } = require('node:fs');
const path = require('node:path');

// Firebase is linked only on a platform whose configuration file is present.
const firebase = {
  platforms: {
    ...(!existsSync(path.join(__dirname, 'android/app/google-services.json')) && { android: null }),
    ...(!existsSync(path.join(__dirname, 'ios/Zeemplan/GoogleService-Info.plist')) && {
      ios: null,
    }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
