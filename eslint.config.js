const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier");

/** Each layer may import only the layers after it. */
const SERVER_LAYERS = [
  ["routes", "commands"],
  ["services"],
  ["storage", "integrations", "templates", "realtime"],
];
const CLIENT_LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["contexts"],
  ["lib", "stores"],
  ["platform", "domain"],
  ["constants"],
];

const oneWay = (root, layers) =>
  layers.slice(1).map((lower, index) => ({
    target: lower.map((folder) => `./${root}/${folder}`),
    from: layers.slice(0, index + 1).flatMap((upper) => upper.map((folder) => `./${root}/${folder}`)),
  }));

module.exports = defineConfig([
  { ignores: ["dist", ".expo", "test-results", "playwright-report"] },
  expo,
  prettier,
  {
    settings: {
      "import/ignore": ["node_modules"],
      "import/resolver": { typescript: { project: "./tsconfig.json" } },
    },
    rules: {
      // tsc answers these, and far faster.
      "import/namespace": "off",
      "import/no-named-as-default-member": "off",
      "import/no-named-as-default": "off",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "./client", from: "./server" },
            { target: "./server", from: "./client" },
            { target: "./shared", from: ["./client", "./server"] },
            { target: "./shared/rules", from: "./shared/contract" },
            { target: "./server/routes", from: "./server/storage" },
            ...oneWay("server", SERVER_LAYERS),
            ...oneWay("client", CLIENT_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // A zod schema and its inferred type share one name.
      "@typescript-eslint/no-redeclare": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["tests/**"],
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },
]);
