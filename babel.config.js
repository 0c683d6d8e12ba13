module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  // Jest cannot run a real import(), and the app loads artwork and screens with it.
  plugins: api.env("test") ? ["@babel/plugin-transform-dynamic-import"] : [],
});
