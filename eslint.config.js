const fs = require("node:fs");

const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const jest = require("eslint-plugin-jest");
const importSort = require("eslint-plugin-simple-import-sort");
const { defineConfig, globalIgnores } = require("eslint/config");

const FEATURES = fs.readdirSync("src/features");
const JEST_FILES = ["**/__tests__/**", "test/**"];
const TEST_FILES = [...JEST_FILES, "e2e/**", "playwright.config.ts"];

/** Returns a zone of import/no-restricted-paths: files in target may not import from sources. */
function forbidImports(target, sources, message) {
  return { target, from: sources, message };
}

const IMPORT_ZONES = [
  forbidImports(["./src", "./index.ts"], ["./dev", "./test"], "This code does not ship."),
  forbidImports(
    ["./src/components", "./src/hooks", "./src/locales", "./src/services", "./src/theme"],
    ["./src/features", "./src/store", "./src/navigation"],
    "Shared code imports no feature.",
  ),
  ...FEATURES.flatMap((feature) => {
    const directory = `./src/features/${feature}`;
    const importableFeatures = feature === "auth" ? [] : FEATURES;
    return [
      {
        ...forbidImports(directory, "./src/features", "Import another feature's state/index only."),
        except: [feature, ...importableFeatures.map((name) => `${name}/state/index.ts`)],
      },
      forbidImports(
        `${directory}/state`,
        [`${directory}/views`, `${directory}/viewModels`, "./src/components", "./src/hooks"],
        "State imports no UI.",
      ),
      forbidImports(`${directory}/viewModels`, `${directory}/views`, "A view model has no JSX."),
      forbidImports(
        `${directory}/views`,
        ["./src/store", "./src/hooks/useServices.ts"],
        "A view reaches the store and the services through its view model.",
      ),
      {
        ...forbidImports(`${directory}/state`, "./src/store", "State imports only store types."),
        except: ["types.ts"],
      },
    ];
  }),
];

const NATIVE_IMPLEMENTATIONS = {
  regex: "^@/services/device/(uploads/)?(expo|native|firebase|ios|android)",
  caseSensitive: true,
  message: "Only index.ts imports a native implementation.",
};

// The preview and Jest have these globals, so neither would reveal that phones lack them.
const BROWSER_GLOBALS = ["window", "document", "localStorage", "navigator", "crypto"];

module.exports = defineConfig([
  globalIgnores([
    ".output",
    "**/.expo",
    "android",
    "ios",
    "server",
    "src/services/api/schema.d.ts",
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    plugins: { "simple-import-sort": importSort },
    rules: {
      curly: "error",
      "no-nested-ternary": "error",
      "simple-import-sort/imports": [
        "error",
        { groups: [["^\\u0000"], ["^node:"], ["^@?\\w"], ["^@(dev|test)?/"], ["^\\."]] },
      ],
      // tsc checks these, much faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { i18next },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              "aria-label",
              "accessibility(Label|Hint)",
              "label",
              "(sub)?title",
              "message",
              "hint",
              "placeholder",
            ],
          },
          words: { exclude: ["[\\d\\s·%/:+-]*"] },
        },
      ],
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-restricted-globals": ["error", ...BROWSER_GLOBALS],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "src/services/device/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [NATIVE_IMPLEMENTATIONS] }] },
  },
  {
    files: JEST_FILES,
    ...jest.configs["flat/recommended"],
  },
  {
    // Only `npm run benchmark` installs these packages.
    files: ["benchmarks/tus/**"],
    rules: { "import/no-unresolved": "off" },
  },
]);
