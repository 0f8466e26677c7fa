// Packages that publish untranspiled sources or ES modules to React Native.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs",
  "immer",
  "react-redux",
  "redux-remember",
  "@shopify/flash-list",
];

const sharedOptions = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
  modulePathIgnorePatterns: ["<rootDir>/.output", "<rootDir>/server/.venv"],
};

/** Runs every app test under platform's preset, except the files named for otherPlatform. */
function createPlatformProject(platform, otherPlatform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup.js", "@shopify/flash-list/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    testMatch: ["<rootDir>/{src,dev}/**/__tests__/**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "node_modules/react-native-(reanimated|worklets)/plugin/",
      "node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  // The first test of a file also loads React Native's lazily required modules.
  testTimeout: 120_000,
  projects: [
    createPlatformProject("ios", "android"),
    createPlatformProject("android", "ios"),
    {
      ...sharedOptions,
      displayName: "prebuild",
      testEnvironment: "node",
      testMatch: ["<rootDir>/plugins/__tests__/*.test.ts"],
    },
  ],
};
