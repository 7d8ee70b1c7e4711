const path = require('node:path');

const MOBILE_DIRECTORY = path.join(__dirname, 'packages/mobile');
const SCRIPT_PATTERN = '\\.[jt]sx?$';
/** Packages that ship ES modules or JSX. Each entry is a name prefix. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@lodev09',
  '@shopify/flash-list',
  'nanoid',
  'react-error-boundary',
  'reanimated-color-picker',
  'sonner-native',
  'standard-navigation',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const [transformer, babelOptions] = require(`${preset}/jest-preset`).transform[SCRIPT_PATTERN];
  const configFile = path.join(MOBILE_DIRECTORY, 'babel.config.js');
  return {
    preset,
    displayName: platform,
    roots: ['<rootDir>/tests/app'],
    testMatch: ['**/*.test.ts'],
    transform: { [SCRIPT_PATTERN]: [transformer, { ...babelOptions, configFile }] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    // npm does not hoist every dependency of the app.
    modulePaths: [path.join(MOBILE_DIRECTORY, 'node_modules')],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/app/support/empty-module.ts',
      '^~/(.*)$': `${MOBILE_DIRECTORY}/src/$1`,
      // Metro bundles the source of this package. Its compiled build has lost some of its worklets.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    // Mocked components record every instance, which would keep each test's tree in memory.
    clearMocks: true,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/app/support/mocks.ts', '<rootDir>/tests/app/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
