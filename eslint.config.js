const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'testing/**'];

function listDirectories(path) {
  return readdirSync(join(module.path, path), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

const featureNames = listDirectories('src/features');
const featureIndexes = featureNames.map((name) => `./${name}/index.ts`);
const sharedDirectories = listDirectories('src')
  .filter((name) => name !== 'features')
  .map((name) => `./src/${name}`);

const featureIndexZone = {
  from: './src/features',
  message: 'Import another feature through its index.ts.',
};

const layerZones = [
  { ...featureIndexZone, target: './app', except: featureIndexes },
  ...featureNames.map((name) => ({
    ...featureIndexZone,
    target: `./src/features/${name}`,
    except: [`./${name}`, ...featureIndexes],
  })),
  {
    target: sharedDirectories,
    from: './src/features',
    message: 'A shared directory must not import a feature.',
  },
];

const productionZones = [
  { target: './src', from: './app', message: 'src/ must not import app/.' },
  {
    target: ['./src', './app', './index.tsx'],
    from: ['./dev', './testing', './e2e'],
    message: 'Production code must not import development or test code.',
  },
];

// React Native converts `aria-label` in JavaScript, and these components skip that step.
const ignoredAriaLabel = {
  selector:
    'JSXOpeningElement[name.name=/^(ActivityIndicator|FlatList|Image|ScrollView|Svg|Switch|VideoView|WebView)$/] > JSXAttribute[name.name="aria-label"]',
  message: 'A phone ignores aria-label on this component. Use accessibilityLabel.',
};

module.exports = defineConfig([
  globalIgnores([
    'src/api/generated',
    'server',
    '**/dist',
    '**/.expo',
    '.cache',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      // Parsing each imported package's source takes most of the run, and tsc checks those imports.
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      // Playwright requires `{}` as the first parameter of a fixture that uses no other.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...productionZones] }],
      'no-restricted-syntax': ['error', ignoredAriaLabel],
    },
  },
  {
    files: ['src/features/*/{components,screens}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@tanstack/react-query',
          importNames: ['useInfiniteQuery', 'useMutation', 'useQuery'],
          message: "Call it in a hook in the feature's hooks/.",
        },
      ],
    },
  },
]);
