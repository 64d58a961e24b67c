const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer of src/ may import only the layers after it.
const LAYERS = ['root', 'features', 'components', 'hooks', 'redux', 'api', 'theme', 'utils', 'i18n'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [{ name: '@expo/vector-icons', message: 'Import one icon set by subpath, or all sets are bundled.' }],
        patterns: [{ group: ['**/dev/**'], message: 'Production code does not import dev/.' }, ...patterns],
      },
    ],
  },
});

const restrictLayer = (layer, index) =>
  restrictImports(
    [`src/${layer}/**`],
    [
      ...LAYERS.slice(0, index).map((name) => ({
        group: [`@/${name}`, `@/${name}/**`],
        message: `src/${layer} is below src/${name}.`,
      })),
      { group: ['@/features/*/*'], message: "Import another feature through its index.ts, and one's own relatively." },
    ],
  );

module.exports = defineConfig([
  { ignores: ['.output', '**/.expo', 'server', 'android', 'ios', 'src/api/schema.d.ts'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    rules: {
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.tsx', 'app/**', 'src/**'], []),
  ...LAYERS.map(restrictLayer),
  // Playwright names a fixture's callback `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
