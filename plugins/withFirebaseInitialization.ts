import { CodeGenerator, type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

/** Initializes Firebase on iOS, where its own plugin finds no anchor in SDK 58's AppDelegate. */
const withFirebaseInitialization: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // mergeContents throws when the anchor is missing, so a changed template fails the prebuild.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "firebase-initialization",
      src: modConfig.modResults.contents,
      newSrc: "    FirebaseApp.configure()",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });

export default withFirebaseInitialization;
