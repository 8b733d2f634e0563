const { readdirSync } = require('node:fs');

const common = {
  modulePathIgnorePatterns: ['<rootDir>/(build|dist)/'],
  moduleNameMapper: {
    '\\.svg$': '<rootDir>/test/svg.js',
    '^@/(.*)$': '<rootDir>/$1',
    // The entry that Metro takes. In the CommonJS one Babel cannot find the worklets.
    '^react-native-gesture-handler/(ReanimatedSwipeable)$':
      'react-native-gesture-handler/src/components/$1',
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest/async-storage-mock',
  },
};

const babel = (platform) => ({
  '\\.[jt]sx?$': [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    // .test.ts needs no React, and runs in plain Node.
    {
      ...common,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: babel('ios'),
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
    },
    // .test.tsx renders the app as each phone does.
    ...['ios', 'android'].map((platform) => ({
      ...common,
      preset: `jest-expo/${platform}`,
      displayName: platform,
      testMatch: ['**/*.test.tsx'],
      transform: babel(platform),
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: readdirSync('test/phone').map((file) => `<rootDir>/test/phone/${file}`),
    })),
  ],
};
