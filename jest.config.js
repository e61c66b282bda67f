const ES_MODULE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify",
  "@gorhom",
  "victory-native",
  "d3-",
  "internmap",
];

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    testMatch,
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
      // Metro bundles these packages' sources. In their CommonJS builds, Babel finds no worklets.
      "^react-native-draggable-flatlist$":
        "react-native-draggable-flatlist/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFiles: [
      "react-native-gesture-handler/jestSetup.js",
      "@shopify/react-native-skia/jestSetup.js",
      "<rootDir>/test/native-mocks.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which on two cores runs the files one at a time.
  maxWorkers: "100%",
  workerIdleMemoryLimit: "1GB",
  projects: [
    createProject("ios", ["**/*.test.ts?(x)"]),
    // Only screens, components and device services can differ by platform.
    createProject("android", ["**/*.test.tsx", "**/device/**/*.test.ts"]),
  ],
};
