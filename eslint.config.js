const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const { readdirSync } = require("node:fs");

// A folder imports only from those after it.
const layers = ["app", "screens", "components", "hooks", "store", "platform", "lib", "pictures"];
const base = ["styles", "constants", "i18n"];
const folder = (name) => `./src/${name}`;
const screens = readdirSync(`${__dirname}/src/screens`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const zones = [
  ...layers.slice(1).map((layer, index) => ({
    target: folder(layer),
    from: layers.slice(0, index + 1).map(folder),
  })),
  { target: base.map(folder), from: layers.map(folder) },
  { target: folder("components"), from: folder("store"), message: "Components take props." },
  ...screens.map((screen) => ({
    target: folder(`screens/${screen}`),
    from: folder("screens"),
    except: [`./${screen}`],
    message: "Screens never import each other.",
  })),
  { target: "./src", from: ["./gateway", "./scripts"] },
  { target: "./gateway", from: layers.slice(0, layers.indexOf("lib")).map(folder) },
];

const deviceLibraries = {
  group: [
    "react-native-mmkv",
    "idb-keyval",
    "@react-native-community/netinfo",
    "expo-file-system",
    "expo-image-picker",
    "expo-image-manipulator",
    "expo-speech",
    "expo-print",
    "expo-sharing",
    "expo-document-picker",
    "expo-haptics",
    "expo-keep-awake",
    "expo-localization",
    "expo-crypto",
  ],
  message: "Reach the device through src/platform.",
};
const gatewayClient = {
  group: ["**/suggestions/client"],
  message: "Only src/store/suggestion.ts calls the gateway, and only after consent.",
};
const routerPeer = { group: ["expo-linking"], message: "Installed only as expo-router's peer." };
const frameworks = {
  group: ["react", "react-*", "expo", "expo-*", "@expo/*", "@react-native*/*", "zustand"],
  message: "The gateway shares this code, so it stays plain TypeScript.",
};
const forbid = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });
const tests = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];

module.exports = defineConfig([
  { ignores: ["dist", "out", ".expo", "src/pictures/generated"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: { eqeqeq: "error" },
  },
  {
    files: ["src/**", "gateway/**"],
    ignores: tests,
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-cycle": [
        "error",
        { ignoreExternal: true, allowUnsafeDynamicCyclicDependency: true },
      ],
    },
  },
  {
    files: ["{src,gateway,scripts}/**/*.{ts,tsx}"],
    ignores: tests,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["src/**"],
    ignores: tests,
    rules: {
      ...forbid(deviceLibraries, gatewayClient, routerPeer),
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket"],
    },
  },
  { files: ["src/platform/**"], rules: forbid(gatewayClient, routerPeer) },
  { files: ["src/store/suggestion.ts"], rules: forbid(deviceLibraries, routerPeer) },
  { files: ["src/lib/suggestions/client.ts"], rules: { "no-restricted-globals": "off" } },
  {
    files: ["src/lib/**", "src/pictures/**"],
    ignores: tests,
    rules: forbid(frameworks, gatewayClient),
  },
  {
    files: ["*.js", "{scripts,test,e2e,bin}/**"],
    languageOptions: {
      globals: { __dirname: "readonly", Buffer: "readonly", jest: "readonly" },
    },
  },
]);
