// JavaScript, because react-native.config.js loads it too.
const { existsSync } = require("node:fs");
const path = require("node:path");

/** @param {string} relativePath */
function findProjectFile(relativePath) {
  return existsSync(path.join(__dirname, "..", relativePath)) ? relativePath : undefined;
}

/** Each platform's Firebase configuration file, or undefined when it is absent. */
const firebaseFiles = {
  ios: findProjectFile("./GoogleService-Info.plist"),
  android: findProjectFile("./google-services.json"),
};

module.exports = { firebaseFiles };
