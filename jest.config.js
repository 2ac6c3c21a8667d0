const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ["<rootDir>/tests/native", "<rootDir>/client"],
  testMatch: ["<rootDir>/tests/native/*.test.ts?(x)"],
  testEnvironment: "<rootDir>/tests/native/support/environment.js",
  setupFilesAfterEnv: ["<rootDir>/tests/native/support/setup.ts"],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: {
    // A phone's networking is native, so Node's stands in for it.
    "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
    "^@/(.*)$": "<rootDir>/client/$1",
    "^@shared/(.*)$": "<rootDir>/shared/$1",
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|standard-navigation))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  projects: ["ios", "android"].map(project),
  // The first test of each preset also waits for the app to be compiled.
  testTimeout: 240_000,
  maxWorkers: 2,
  // The borrowed database keeps its engine running.
  forceExit: true,
};
