const alias = { "^@/(.*)$": "<rootDir>/src/$1" };
const esModules = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@gorhom",
  "standard-navigation",
  "p-limit",
  "quick-lru",
  "yocto-queue",
];
const transformIgnorePatterns = [`/node_modules/(?!(${esModules.join("|")}))`];

/** Screens, stores and adapters run once as each phone would load them. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: "react-native-worklets/jest/resolver",
  testMatch: ["<rootDir>/src/{screens,components,hooks,store,platform}/**/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/phone/setup.js"],
  moduleNameMapper: {
    ...alias,
    // Metro takes the source too. The worklets plugin cannot read the package's built files.
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src/index.tsx",
  },
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src/lib,src/pictures,src/i18n,gateway,scripts}/**/*.test.ts"],
      moduleNameMapper: alias,
      transformIgnorePatterns,
    },
    phone("ios"),
    phone("android"),
  ],
};
