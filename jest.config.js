const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@exodus',
  '@shopify',
  'gifted-charts-core',
  'jotai',
  'kysely',
  'lucide-react-native',
];

/** Only the date is fake. It starts alike on every run, goes on by itself, and `jest.setSystemTime` moves it. */
const fakeTimers = {
  now: Date.parse('2026-05-01T09:10:00Z'),
  enableGlobally: true,
  advanceTimers: 1,
  doNotFake: [
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
    'setImmediate',
    'clearImmediate',
    'requestAnimationFrame',
    'cancelAnimationFrame',
    'requestIdleCallback',
    'cancelIdleCallback',
    'nextTick',
    'queueMicrotask',
    'hrtime',
    'performance',
  ],
};

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = preset.transform['\\.[jt]sx?$'];
  // The app ships through React Compiler, so it is tested through it.
  const compile = [babel, { ...options, caller: { ...options.caller, supportsReactCompiler: true } }];
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.phone.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: { '\\.[jt]sx?$': compile, '\\.mjs$': compile },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: ['<rootDir>/test/native/replace-native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/native/around-each-test.ts'],
    fakeTimers,
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/native/build-fixture.js',
  // Generous, since the first test of a run waits for Babel.
  testTimeout: 180_000,
};
