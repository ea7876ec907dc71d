const moduleNameMapper = {
  '\\.css$': '<rootDir>/test/support/emptyModule.js',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

// Packages that publish only ES modules or Flow.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'victory-native',
  'lucide-react-native',
  'd3-',
  'internmap',
  'immer',
  'react-redux',
  '@reduxjs',
  '@hookform',
  'uuid',
];

// *.test.ts files do not import React Native and run once.
const logicProject = {
  displayName: 'logic',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts', '!**/convergence/**'],
  moduleNameMapper,
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

// Starts the real server.
const convergenceProject = {
  ...logicProject,
  displayName: 'convergence',
  testMatch: ['**/convergence/*.test.ts'],
};

// *.test.tsx files run once for each phone platform.
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/', '<rootDir>/dist/'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/support/setUpNativeMocks.js',
    ],
    moduleNameMapper,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    logicProject,
    convergenceProject,
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
