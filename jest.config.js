const { compilerOptions } = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [directory]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    directory.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

// Packages that ship ES modules or untranspiled source.
const TRANSPILED_PACKAGE_PREFIXES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@maplibre',
  '@mapbox',
  '@shopify',
  '@exodus',
  'encoding-sniffer',
  'flatbush',
  'flatqueue',
  'd3-',
  'internmap',
];

const commonOptions = {
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGE_PREFIXES.join('|')}))`],
};

function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Added to the preset's transforms, which omit this extension.
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
  };
}

// Workers inherit it, so dates and clock times read the same on every machine.
process.env.TZ = 'UTC';

module.exports = {
  // React Native loads its components on first use, so with an empty cache a test compiles them.
  testTimeout: 180_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
      testMatch: ['<rootDir>/{src,test,dev,scripts,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/device/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
