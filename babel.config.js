module.exports = {
  presets: ["babel-preset-expo"],
  // Drizzle's migrations are .sql files that the bundle holds as strings.
  plugins: [["inline-import", { extensions: [".sql"] }]],
};
