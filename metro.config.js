const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// EXPO_PUBLIC_ values are written into cached modules, so a new value needs a new cache.
config.cacheVersion = `gateway=${process.env.EXPO_PUBLIC_GATEWAY_URL ?? ""}`;

module.exports = config;
