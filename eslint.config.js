const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory may import from its own layer and from the layers after it.
const LAYERS = [['screens'], ['components', 'hooks'], ['sync'], ['store', 'lib'], ['domain']];

const RESTRICTED_PACKAGES = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB.',
  },
  { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmSheet.' },
];
const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'The product must not import from dev/.' };
const REACT_IMPORTS = {
  regex: '^(react|expo)',
  message: 'This layer is independent of React and Expo.',
};

function restrictImports(files, patterns) {
  const options = { paths: RESTRICTED_PACKAGES, patterns: [DEV_IMPORTS, ...patterns] };
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', options] } };
}

function restrictLayer(directory, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat().join('|');
  const higherLayers = {
    regex: `^@/(?!lib/api/types$)(${higherDirectories})/`,
    message: `${directory}/ must not import from a higher layer.`,
  };
  const isReactFree = ['sync', 'store', 'domain'].includes(directory);
  return restrictImports(
    [`src/${directory}/**/*.{ts,tsx}`],
    isReactFree ? [higherLayers, REACT_IMPORTS] : [higherLayers],
  );
}

module.exports = defineConfig([
  {
    ignores: [
      'server',
      'screenshots',
      'test-results',
      '**/dist',
      '**/.expo',
      'dev/public',
      '**/*.generated.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // TypeScript reports these faults, and the rules parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'src/**/*.{ts,tsx}'], []),
  ...LAYERS.flatMap((layer, index) => layer.map((directory) => restrictLayer(directory, index))),
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Intl'][property.name!='DateTimeFormat'], MemberExpression[property.name=/^(toLocale(Date|Time)?String|formatToParts|toSorted|groupBy)$/]",
          message: 'Hermes lacks this API or part of it. Use the utilities in src/domain.',
        },
      ],
    },
  },
]);
