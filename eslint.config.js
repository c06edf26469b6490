const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Each layer may import the layers after it, and none before it. */
const APP_LAYERS = ['app', 'navigation', 'screens', 'components', 'hooks', 'contexts', 'services'];

const createDirectoryPatterns = (directories) => directories.map((directory) => `@/${directory}/*`);

const parentImports = { group: ['../*'], message: 'Use the @/ alias outside the directory.' };
const devImports = {
  group: createDirectoryPatterns(['dev', '__tests__', 'benchmarks']),
  message: 'Only tests and benchmarks import dev/.',
};
const serverImports = { group: ['@/functions/*'], message: 'Share code through domain/.' };
const deviceImports = {
  group: ['@/device/*'],
  allowTypeImports: true,
  message: 'Get device adapters from AppDependencies.',
};
const reactImports = { regex: '^(react|react-native)$', message: 'This layer has no React.' };
const firebaseImports = { regex: '^firebase', message: 'This layer has no Firebase.' };
const appImports = {
  group: createDirectoryPatterns([...APP_LAYERS, 'device', 'constants', 'utils', 'locales']),
  message: 'This layer does not depend on the app.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns: [parentImports, devImports, ...patterns] }],
    },
  };
}

function restrictLayerImports(directory, higherLayers, patterns = []) {
  const higherLayerImports = higherLayers.map((layer) => ({
    group: createDirectoryPatterns([layer]),
    allowTypeImports: layer === 'navigation',
    message: `${directory}/ is below ${layer}/.`,
  }));
  return restrictImports(directory, [serverImports, ...higherLayerImports, ...patterns]);
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/lib/', '**/.expo/', 'coverage/', 'test-results/'] },
  expoConfig,
  {
    // tsc checks these, and the ESLint rules parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['__tests__/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Sort a copy.' },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['dev/**', 'benchmarks/**'],
    rules: { 'no-console': ['error', { allow: ['error'] }] },
  },
  ...APP_LAYERS.map((layer, layerIndex) =>
    restrictLayerImports(
      layer,
      APP_LAYERS.slice(0, layerIndex),
      layer === 'services' ? [deviceImports, reactImports] : [deviceImports],
    ),
  ),
  ...['device', 'constants', 'utils'].map((directory) =>
    restrictLayerImports(directory, APP_LAYERS),
  ),
  restrictImports('domain', [appImports, serverImports, reactImports, firebaseImports]),
  restrictImports('functions', [appImports]),
]);
