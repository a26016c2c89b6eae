module.exports = {
  presets: ["babel-preset-expo"],
  // Jest cannot run `import()`, which the late-loaded screens use.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
