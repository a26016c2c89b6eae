const { dirname, join } = require("node:path");

const UNTRANSPILED =
  "react-native|@react-native|expo|@expo|@react-navigation|@sentry|@shopify|standard-navigation";

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/__tests__/**/*.test.ts?(x)"],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED}))`, "/@react-native/babel-preset/"],
  // Jest has no XMLHttpRequest, so axios reaches the stand-in through Node.
  moduleNameMapper: {
    "^axios$": join(dirname(require.resolve("axios/package.json")), "dist/node/axios.cjs"),
  },
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.ts"],
});

module.exports = {
  projects: ["ios", "android"].map(project),
  globalSetup: "<rootDir>/__tests__/support/startStandIn.js",
  globalTeardown: "<rootDir>/__tests__/support/stopStandIn.js",
  testTimeout: 120_000,
};
