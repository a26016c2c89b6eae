import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";
import typescript from "typescript-eslint";

const SOURCE = [
  "contract/src/**/*.ts",
  "server/src/**/*.ts",
  "mobile/src/**/*.{ts,tsx}",
  "mobile/*.tsx",
];

// Node and Chromium have these, so no test would notice that Hermes or React Native lacks them.
const NOT_ON_PHONES = [
  ...["toSorted", "groupBy", "withResolvers", "fromAsync", "throwIfAborted"].map((property) => ({
    property,
  })),
  ...["Segmenter", "PluralRules", "RelativeTimeFormat", "ListFormat", "DisplayNames"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((name) => ({ ...name, message: "Do not count on this on a phone." }));

const resolving = (...extensions) => ({ "import/resolver": { node: { extensions } } });

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/.cache/", "data/", "test-results/"]),
  expo,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    settings: { "import/ignore": ["node_modules"] },
    // `tsc` and the test runners check imports already, and far faster.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: SOURCE,
    settings: resolving(".ts", ".tsx"),
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      // A schema and its type, or a function and its overloads, share a name on purpose.
      "@typescript-eslint/no-redeclare": "off",
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  // A cycle that only the browser meets runs through a web twin, so it is sought from there.
  {
    files: ["mobile/src/**/*.web.{ts,tsx}"],
    settings: resolving(".web.ts", ".web.tsx", ".ts", ".tsx"),
  },
  {
    files: ["mobile/src/**/*.{ts,tsx}"],
    ignores: ["mobile/src/device/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Platform"],
          message: "Only device/ knows the platform.",
        },
      ],
    },
  },
  {
    files: ["contract/src/**/*.ts", "mobile/src/**/*.{ts,tsx}"],
    ignores: ["**/*.web.{ts,tsx}"],
    rules: {
      "no-restricted-properties": ["error", ...NOT_ON_PHONES],
      "no-restricted-globals": ["error", "crypto", "Buffer", "document", "localStorage", "window"],
    },
  },
  // Jest hoists mock factories above imports, so they must use `require`.
  { files: ["mobile/__tests__/**"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
]);
