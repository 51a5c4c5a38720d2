const hardware = {
  '@react-native-async-storage/async-storage': 'async-storage',
  '@react-native-community/netinfo': 'netinfo',
  'expo-camera': 'camera',
  'expo-constants': 'constants',
  'expo-crypto': 'crypto',
  'expo-document-picker': 'pickers',
  'expo-haptics': 'haptics',
  'expo-image-manipulator': 'image-manipulator',
  'expo-image-picker': 'pickers',
  'expo-local-authentication': 'lock',
  'expo-notifications': 'notifications',
  'expo-print': 'sharing',
  'expo-secure-store': 'secure-store',
  'expo-sharing': 'sharing',
};

// Jest fakes everything when nothing is left to fake, so `hrtime`, which the app never reads, is left out.
const everyTimer = [
  'Date',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const sources = '\\.[jt]sx?$';
  const [babelJest, babelOptions] = transform[sources];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test/native'],
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    // Metro turns `import()` into its own loader; Jest needs a `require`.
    transform: {
      [sources]: [
        babelJest,
        {
          ...babelOptions,
          configFile: require.resolve('./babel.config.js'),
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Its build for React Native is ES modules, which Jest does not load.
      '^uuid$': require.resolve('uuid'),
      ...Object.fromEntries(
        Object.entries(hardware).map(([name, fake]) => [
          `^${name}$`,
          `<rootDir>/test/native/hardware/${fake}`,
        ]),
      ),
    },
    setupFilesAfterEnv: ['<rootDir>/test/native/support/set-up.ts'],
    // `renderRouter` turns fake timers on, but the app talks to a real server in real time.
    fakeTimers: { doNotFake: everyTimer },
    clearMocks: true,
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  // An app is never shut down, so its libraries leave timers running.
  forceExit: true,
};
