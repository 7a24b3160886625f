/** Packages that ship source or ES modules, which Metro would compile. */
const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  '@hookform',
  '@reduxjs',
  'immer',
  'react-redux',
  'sonner-native',
];

module.exports = {
  // With a cold cache, the first render compiles the whole app.
  testTimeout: 300_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => {
    const { watchPlugins: _onlyAllowedAtTheTop, ...preset } = require(
      `jest-expo/${platform}/jest-preset`,
    );
    return {
      ...preset,
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      setupFiles: [
        ...preset.setupFiles,
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/native-mocks.ts',
      ],
      transform: {
        ...preset.transform,
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            // Both save compile time: worklets are mocked, and no test needs a library's source map.
            presets: [['expo/internal/babel-preset', { worklets: false, reanimated: false }]],
            inputSourceMap: false,
            caller: { name: 'metro', bundler: 'metro', platform },
          },
        ],
      },
      transformIgnorePatterns: [
        `/node_modules/(?!${COMPILED.join('|')})`,
        ...preset.transformIgnorePatterns.slice(1),
      ],
    };
  }),
};
