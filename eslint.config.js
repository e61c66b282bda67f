const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// A directory may import only from its own row and the rows after it.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["context"],
  ["api", "db", "device"],
  ["utils", "i18n", "constants"],
];

const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**", "tools/*/test/**"];

function restrictLayerImports(directories, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const patterns = [
    {
      group: ["../*", "@test/*"],
      message: "Import from src/ only, through the @/ alias.",
    },
    ...higherDirectories.map((directory) => ({
      group: [`@/${directory}/*`],
      allowTypeImports: true,
      message: `${directory} is above ${directories.join(", ")} in the import order.`,
    })),
  ];
  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "ios",
    "android",
    "server",
    "test-results",
    "src/api/schema.d.ts",
    "src/db/migrations",
  ]),
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: [
            "builtin",
            "external",
            "internal",
            ["parent", "sibling", "index"],
          ],
          pathGroups: [{ pattern: "{@,@test}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // These parse every imported package, and the TypeScript compiler reports the same faults.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    // Declaration merging works only with interfaces.
    files: ["**/*.d.ts"],
    rules: {
      "@typescript-eslint/consistent-type-definitions": "off",
      "@typescript-eslint/no-empty-object-type": "off",
    },
  },
  ...LAYERS.map(restrictLayerImports),
]);
