const { firebaseFiles } = require("./plugins/firebaseFiles");

// Firebase does not build or start without its configuration file. null disables autolinking.
const firebaseDependency = {
  platforms: {
    ...(firebaseFiles.ios ? {} : { ios: null }),
    ...(firebaseFiles.android ? {} : { android: null }),
  },
};

module.exports = {
  dependencies: {
    "@react-native-firebase/app": firebaseDependency,
    "@react-native-firebase/crashlytics": firebaseDependency,
  },
};
