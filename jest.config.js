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
  transform: {
    // Our components go through the React Compiler, as they do in a build.
    "^(?!.*node_modules).*src.(screens|components|hooks).+(?<!\\.test)\\.tsx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
    ],
  },
  moduleNameMapper: {
    ...alias,
    // Metro takes the source too. The worklets plugin cannot read the package's built files.
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src/index.tsx",
  },
  transformIgnorePatterns,
});

module.exports = {
  // With a cold cache, a phone suite's first test also transforms the whole app.
  testTimeout: 180_000,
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
