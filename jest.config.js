process.env.TZ = 'Asia/Jakarta';

/** Name prefixes of the packages that ship ES modules or uncompiled source. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  'fast-check',
  'pure-rand',
  'encoding-sniffer',
  '@exodus',
];

const sharedConfig = {
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

/** Screens and native adapters run once for each phone platform. */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setupScreens.ts'],
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/native/*.test.ts'],
  };
}

module.exports = {
  // The first screen test transforms every route.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      transform: {
        '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/native/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
